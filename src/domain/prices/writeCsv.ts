import Papa from 'papaparse';

/** Leading apostrophes are included so that removing one always restores the original text. */
const formulaPattern = /^'*[=+\-@\t\r]/;
const BYTE_ORDER_MARK = '\ufeff';

/** CSV that Excel reads as UTF-8. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function writeCsv(rows: (string | number)[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: formulaPattern })}\r\n`;
}

/** Removes the apostrophe that `writeCsv` adds. */
export function unescapeFormula(text: string): string {
  return text[0] === "'" && formulaPattern.test(text) ? text.slice(1) : text;
}
