import { z } from 'zod';

import { formatDecimal } from './format';
import { parseDecimal } from './numbers';

/** Parses what a field or a form holds into what is stored. */
export type FormSchema<Output, Input = string> = z.ZodType<Output, z.ZodTypeDef, Input>;

/** A number that is typed as text and stored as an integer count of 10^-`decimalCount`. */
export interface DecimalRange {
  decimalCount: number;
  /** Inclusive, in stored units. */
  min: number;
  max: number;
  /** Follows the range in the error message: " m", "%". */
  suffix?: string;
}

function parseInRange(text: string, range: DecimalRange, context: z.RefinementCtx): number {
  const { decimalCount, min, max, suffix = '' } = range;
  const value = parseDecimal(text, decimalCount);
  if (value !== null && value >= min && value <= max) return value;
  const hasTooManyDecimals = value === null && /^-?\d*[.,]\d+$/.test(text.trim());
  const decimalsMessage =
    decimalCount === 0 ? 'Enter a whole number' : `Use at most ${decimalCount} decimals`;
  const rangeMessage = `Enter ${formatDecimal(min, decimalCount)} to ${formatDecimal(max, decimalCount)}${suffix}`;
  const valueMessage = text.trim() === '' ? 'Enter a number' : rangeMessage;
  context.addIssue({ code: 'custom', message: hasTooManyDecimals ? decimalsMessage : valueMessage });
  return z.NEVER;
}

export function createDecimalSchema(range: DecimalRange): FormSchema<number> {
  return z.string().transform((text, context) => parseInRange(text, range, context));
}

/** Blank text parses to `null`. */
export function createOptionalDecimalSchema(range: DecimalRange): FormSchema<number | null> {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseInRange(text, range, context)));
}

/** The text of a stored value in its field. */
export function formatFieldValue(value: number | null, decimalCount: number): string {
  return value === null ? '' : formatDecimal(value, decimalCount);
}
