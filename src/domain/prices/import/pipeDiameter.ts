const MM_PER_EIGHTH = 25.4 / 8;
/** Catalogues round 6.35 mm to 6, and 12.7 mm to 12 or 13. */
const METRIC_TOLERANCE_MM = 0.75;
const MAX_EIGHTH_COUNT = 33;

const vulgarFractions: Record<string, string> = {
  '¼': '1/4',
  '⅜': '3/8',
  '½': '1/2',
  '⅝': '5/8',
  '¾': '3/4',
  '⅞': '7/8',
  '⅛': '1/8',
};
const eighthNames = ['', '1/8', '1/4', '3/8', '1/2', '5/8', '3/4', '7/8'];

/** Writes "¼" as " 1/4", so that "1⅛" stays a whole number and a fraction. */
export function expandFractions(text: string): string {
  return text.replace(/[¼⅜½⅝¾⅞⅛]/g, (fraction) => ` ${vulgarFractions[fraction] ?? ''}`);
}

/** The diameter in eighths of an inch. */
export function countEighths(text: string): number | undefined {
  const size = expandFractions(text)
    .replace(/\(.*\)|[Øø⌀Φφ"”″'’]|in(ch(es)?)?\.?$/gi, '')
    .trim();
  const fraction = /^(?:(\d)[ -]+)?(\d)\s?\/\s?(\d)$/.exec(size);
  if (fraction) return 8 * Number(fraction[1] ?? 0) + (8 * Number(fraction[2])) / Number(fraction[3]);

  const decimal = /^(\d*[.,]?\d+)\s?(mm)?$/i.exec(size);
  if (!decimal?.[1]) return undefined;
  const value = Number(decimal[1].replace(',', '.'));
  if (!decimal[2] && value <= MAX_EIGHTH_COUNT / 8) return value * 8;
  const eighthCount = Math.round(value / MM_PER_EIGHTH);
  return Math.abs(eighthCount * MM_PER_EIGHTH - value) <= METRIC_TOLERANCE_MM ? eighthCount : undefined;
}

/** Reads `1/4`, `1/4"`, `¼`, `0.25` or `6.35 mm` as `1/4`. */
export function parsePipeDiameter(text: string): string | undefined {
  const eighthCount = countEighths(text);
  if (!eighthCount || !Number.isInteger(eighthCount) || eighthCount > MAX_EIGHTH_COUNT) return undefined;
  return `${Math.floor(eighthCount / 8) || ''} ${eighthNames[eighthCount % 8] ?? ''}`.trim();
}
