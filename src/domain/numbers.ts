/** Quantities and percentages are stored in thousandths. */
export const MILLI = 1000;
export const HUNDRED_PERCENT = 100 * MILLI;

/** `value × numerator ÷ denominator` for integers, rounded half away from zero. `denominator` is positive. */
export function scaleRounded(value: number, numerator: number, denominator: number): number {
  // The product can exceed 2^53, so the whole part of the quotient is scaled separately.
  const magnitude = Math.abs(value);
  const factor = Math.abs(numerator);
  const remainder = magnitude % denominator;
  const wholePart = ((magnitude - remainder) / denominator) * factor;
  const result = wholePart + Math.floor((2 * remainder * factor + denominator) / (2 * denominator));
  return value < 0 !== numerator < 0 ? 0 - result : result;
}

export function applyPercent(value: number, milliPercent: number): number {
  return scaleRounded(value, milliPercent, HUNDRED_PERCENT);
}

export function roundUpToMultiple(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/**
 * Reads typed text as an integer count of 10^-`decimalCount`, with a point or a comma as the decimal
 * separator. Returns `null` for anything else, including more than `decimalCount` decimals.
 */
export function parseDecimal(text: string, decimalCount: number): number | null {
  const match = /^(-?)(\d{0,12})(?:[.,](\d*))?$/.exec(text.trim());
  if (!match) return null;
  const [, sign, whole = '', fraction = ''] = match;
  if (whole + fraction === '' || fraction.length > decimalCount) return null;
  const magnitude = Number(whole + fraction.padEnd(decimalCount, '0'));
  return sign ? 0 - magnitude : magnitude;
}
