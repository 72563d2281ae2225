import type { DiagramText } from './types';

export type Font = Pick<DiagramText, 'fontSize' | 'fontWeight'>;

/** Upper bounds in em for common sans-serif fonts, since SVG text cannot be measured before it is drawn. */
function getCharacterWidthEm(character: string): number {
  if (/[ijl .,:;'’·|!]/.test(character)) return 0.3;
  if (/[frt"/()-]/.test(character)) return 0.4;
  if (/[mwMW@%&…]/.test(character)) return 0.95;
  if (/[a-z\d+]/.test(character)) return 0.58;
  return character < '\u1100' ? 0.74 : 1.2;
}

export function estimateTextWidth(text: string, font: Font): number {
  const widthEm = Array.from(text).reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
  return widthEm * font.fontSize * (font.fontWeight === 700 ? 1.06 : 1);
}

function getFittingPrefix(text: string, font: Font, maxWidth: number): string {
  let prefix = '';
  let width = 0;
  for (const character of Array.from(text)) {
    width += estimateTextWidth(character, font);
    if (width > maxWidth) break;
    prefix += character;
  }
  return prefix;
}

/** Breaks at spaces where it can, and ends with an ellipsis when `text` needs more than `maxLineCount`. */
export function wrapText(text: string, font: Font, maxWidth: number, maxLineCount: number): string[] {
  const prefix = getFittingPrefix(text, font, maxWidth);
  if (prefix === text) return [text];
  if (maxLineCount === 1) {
    return [`${getFittingPrefix(text, font, maxWidth - estimateTextWidth('…', font)).trimEnd()}…`];
  }
  const spaceIndex = text.lastIndexOf(' ', prefix.length);
  const line = spaceIndex > 0 ? text.slice(0, spaceIndex) : prefix;
  return [line, ...wrapText(text.slice(line.length).trimStart(), font, maxWidth, maxLineCount - 1)];
}

/** Joins `parts` with a middle dot, and starts a new line instead of splitting a part. */
export function wrapParts(parts: readonly string[], font: Font, maxWidth: number): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const joined = `${lines[lines.length - 1]} · ${part}`;
    if (lines.length > 0 && estimateTextWidth(joined, font) <= maxWidth) lines[lines.length - 1] = joined;
    else lines.push(part);
  }
  return lines;
}
