/** The text that a reader sees in a document's HTML, with every run of white space as one space. */
export function getDocumentText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<\/?(?:b|bdi|span)\b[^>]*>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_entity, code: string) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ')
    .trim();
}
