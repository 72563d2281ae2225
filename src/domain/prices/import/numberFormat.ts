export type DecimalMark = '.' | ',';

const plainPattern = /^\d+(\.\d\d?)?$/;
/** One separator before three digits, as in 1,299 or 1.299: a thousand, or one and a fraction. */
const ambiguousPattern = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** A spreadsheet's scientific format, as in 1.299E+03. */
const exponentPattern = /^\d[.,]\d+E[+-]\d\d?$/i;
/** Thousands can be grouped in threes, in India's twos, or not at all. */
const patternsByMark = {
  '.': /^(\d*|[1-9]\d{0,2}(?:(?:,\d{2,3})*,\d{3}|(?:[\s'’]\d{3})+))(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:[\s'’]\d{3})+))(?:,(\d*))?$/,
};

/** The decimal mark that `digits` must be using, or `undefined` if it has both readings or neither. */
function findOwnDecimalMark(digits: string): DecimalMark | undefined {
  const fitsPoint = patternsByMark['.'].test(digits);
  if (fitsPoint === patternsByMark[','].test(digits)) return undefined;
  return fitsPoint ? '.' : ',';
}

/** Both readings of an ambiguous number such as "1,299", in thousandths. */
export function listReadings(digits: string): { decimalMark: DecimalMark; valueMilli: number }[] {
  return (['.', ','] as const).map((decimalMark) => ({
    decimalMark,
    valueMilli: parseNumber(digits, 3, () => decimalMark) ?? 0,
  }));
}

/** The distinct decimal marks that the numbers in `cells` prove. */
export function listDecimalMarks(cells: string[]): DecimalMark[] {
  const marks = cells.map((cell) => findOwnDecimalMark(/\d[\d.,\s'’]{0,30}/.exec(cell)?.[0].trim() ?? ''));
  return [...new Set(marks)].filter((mark) => mark !== undefined);
}

/**
 * Reads unsigned `digits` as a count of 10^-`decimalCount`, rounded half up.
 * `getDecimalMark` is called only if `digits` has two readings.
 */
export function parseNumber(
  digits: string,
  decimalCount: number,
  getDecimalMark: () => DecimalMark,
): number | undefined {
  if (decimalCount >= 2 && plainPattern.test(digits)) return Math.round(Number(digits) * 10 ** decimalCount);
  if (exponentPattern.test(digits)) {
    const [mantissa = '', exponent] = digits.replace(',', '.').split(/e/i);
    return Math.round(Number(`${mantissa}e${Number(exponent) + decimalCount}`));
  }
  const match = ambiguousPattern.test(digits)
    ? patternsByMark[getDecimalMark()].exec(digits)
    : (patternsByMark['.'].exec(digits) ?? patternsByMark[','].exec(digits));
  const whole = match?.[1]?.replace(/\D/g, '') ?? '';
  const fraction = match?.[2] ?? '';
  if (whole + fraction === '') return undefined;
  const truncated = Number(whole + fraction.slice(0, decimalCount).padEnd(decimalCount, '0'));
  return fraction.charAt(decimalCount) >= '5' ? truncated + 1 : truncated;
}
