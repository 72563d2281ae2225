import type { Shape } from './shapes';

/** Makes `text` literal in XML or HTML, as element content or as a quoted attribute value. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeShape(shape: Shape): string {
  const paint = `fill="${escapeMarkup(shape.fill)}" stroke="${escapeMarkup(shape.stroke)}" stroke-width="${shape.strokeWidth}"`;
  if (shape.kind === 'path') return `<path d="${escapeMarkup(shape.d)}" ${paint}/>`;
  const font = `font-size="${shape.fontSize}" font-weight="${shape.fontWeight}" text-anchor="${shape.textAnchor}"`;
  return `<text x="${shape.x}" y="${shape.y}" ${font} ${paint}>${escapeMarkup(shape.text)}</text>`;
}

/** An SVG `<g>` element that draws `shapes` in order. */
export function serializeShapes(shapes: readonly Shape[]): string {
  const defaults =
    'stroke-linecap="round" stroke-linejoin="round" font-family="Helvetica, Roboto, sans-serif"';
  return `<g ${defaults}>${shapes.map(serializeShape).join('')}</g>`;
}
