import { formatDecimal } from '../../format';
import { scaleRounded } from '../../numbers';
import type { SystemType } from '../../survey/types';
import { parseNumber, type DecimalMark } from './numberFormat';
import { parsePipeDiameter } from './pipeDiameter';
import { findAnswer, findSystemType, type TermLookup } from './vocabulary';

export const capacityUnits = ['kW', 'W', 'BTU/h'] as const;
export type CapacityUnit = (typeof capacityUnits)[number];

/** Why a cell is unusable. `reason` completes a sentence that begins with the cell's text. */
export class CellError {
  constructor(readonly reason: string) {}
}

export interface CellContext {
  capacityUnit: CapacityUnit;
  /** Decides `text` from the rest of the file. Throws `AmbiguousNumberError` if nothing does. */
  getDecimalMark: (text: string) => DecimalMark;
  /** Collects the currency signs and codes that prices are written with. */
  currencyMarks: Set<string>;
}

export interface CellType<Value> {
  kind: 'text' | 'term' | 'number';
  /** `text` is trimmed and not blank. */
  read: (text: string, context: CellContext) => Value | CellError;
  write: (value: Value) => string;
}

const MAX_NUMBER_LENGTH = 40;
const MAX_COST_MINOR = 99_999_999_999;
const MIN_CAPACITY_W = 500;
const MAX_CAPACITY_W = 500_000;

/** East Asian keyboards type digits and separators in these forms. */
const fullWidthPattern = /[０-９．，]/g;

const notNumber = new CellError('is not a number');
const tooLarge = new CellError('is too large');
const negative = new CellError('is negative');

function readNumber(text: string, decimalCount: number, context: CellContext): number | CellError {
  if (text.length > MAX_NUMBER_LENGTH) return notNumber;
  const isNegative = text[0] === '-' || text[0] === '−';
  const digits = (isNegative ? text.slice(1) : text).replace(fullWidthPattern, (digit) =>
    digit.normalize('NFKC'),
  );
  const value = parseNumber(digits, decimalCount, () => context.getDecimalMark(digits));
  if (value === undefined) return notNumber;
  return isNegative ? 0 - value : value;
}

export const textCell: CellType<string> = { kind: 'text', read: (text) => text, write: (value) => value };

export function createTermCell<Value extends string>(
  find: TermLookup<Value>,
  reason: string,
): CellType<Value> {
  const error = new CellError(reason);
  return { kind: 'term', read: (text) => find(text) ?? error, write: (value) => value };
}

interface MeasureOptions {
  /** The unit that can follow the number. */
  suffix: RegExp;
  decimalCount?: number;
  min?: number;
  max: number;
}

/** `min` and `max` are in the unit of the file, and the value is in 10^-`decimalCount` of it. */
export function createMeasureCell({
  suffix,
  decimalCount = 3,
  min = 0,
  max,
}: MeasureOptions): CellType<number> {
  const tooSmall = min === 0 ? negative : new CellError(`is below ${min}`);
  return {
    kind: 'number',
    read: (text, context) => {
      const value = readNumber(text.replace(suffix, '').trim(), decimalCount, context);
      if (value instanceof CellError) return value;
      if (value < min * 10 ** decimalCount) return tooSmall;
      return value > max * 10 ** decimalCount ? tooLarge : value;
    },
    write: (value) => formatDecimal(value, decimalCount),
  };
}

const currencyPattern =
  /(?:A|AU|C|CA|NZ|US|S|HK)?\$|[£€¥₹₱₦]|GBP|EUR|USD|AUD|NZD|CAD|CHF|ZAR|INR|AED|^R(?=\s?\d)/i;

export const priceCell: CellType<number> = {
  kind: 'number',
  read: (text, context) => {
    const currencyMark = currencyPattern.exec(text)?.[0];
    const amount = currencyMark ? text.replace(currencyMark, '').trim() : text;
    const isMarkInside = currencyMark && !text.endsWith(currencyMark) && /\d/.test(text.charAt(0));
    const costMinor = isMarkInside ? notNumber : readNumber(amount, 2, context);
    // Accounting formats write a negative amount as (5.00) or 5.00-.
    if (costMinor instanceof CellError)
      return /^\([\d\s.,]+\)$|^[\d.,]+-$/.test(amount) ? negative : costMinor;
    if (costMinor < 0) return negative;
    if (costMinor === 0 && /[1-9]/.test(amount)) return new CellError('rounds to a price of nothing');
    if (currencyMark) context.currencyMarks.add(currencyMark.toUpperCase());
    return costMinor > MAX_COST_MINOR ? tooLarge : costMinor;
  },
  write: (value) => formatDecimal(value, 2, 2),
};

const capacityFormats: Record<CapacityUnit, { suffix: RegExp; wattsPerMillion: number }> = {
  kW: { suffix: /kw$/i, wattsPerMillion: 1_000_000_000 },
  W: { suffix: /w(atts?)?$/i, wattsPerMillion: 1_000_000 },
  'BTU/h': { suffix: /btus?(\/?hr?)?$/i, wattsPerMillion: 293_071 },
};

/** The unit that a cell or a heading ends with. */
export function findCapacityUnit(text: string): CapacityUnit | undefined {
  return capacityUnits.find((unit) => capacityFormats[unit].suffix.test(text));
}

export const capacityCell: CellType<number> = {
  kind: 'number',
  read: (text, context) => {
    const unit = findCapacityUnit(text) ?? context.capacityUnit;
    const { suffix, wattsPerMillion } = capacityFormats[unit];
    const valueMilli = readNumber(text.replace(suffix, '').trim(), 3, context);
    if (valueMilli instanceof CellError) return valueMilli;
    const capacityW = scaleRounded(valueMilli, wattsPerMillion, 1_000_000_000);
    if (capacityW >= MIN_CAPACITY_W && capacityW <= MAX_CAPACITY_W) return capacityW;
    return new CellError(`read as ${unit} is not between 0.5 and 500 kW`);
  },
  write: (value) => formatDecimal(value, 3, 1),
};

export const pipeDiameterCell: CellType<string> = {
  ...createTermCell(parsePipeDiameter, 'is not a pipe size, such as 1/4" or 6.35 mm'),
  // Without the inch mark, a spreadsheet turns 1/4 into a date.
  write: (value) => `${value}"`,
};

export const answerCell: CellType<boolean> = {
  kind: 'term',
  read: (text) => {
    const answer = findAnswer(text);
    return answer ? answer === 'yes' : new CellError('is not yes or no');
  },
  write: (value) => (value ? 'yes' : 'no'),
};

export const systemTypesCell: CellType<SystemType[]> = {
  kind: 'term',
  read: (text) => {
    const terms = text.replace(/[ -]split/gi, '').match(/[^\s|,;/]+/g) ?? [];
    const types = terms.map(findSystemType).filter((type) => type !== undefined);
    const isValid = types.length > 0 && types.length === terms.length;
    return isValid ? [...new Set(types)] : new CellError('is not a list of single, multi, vrf or ducted');
  },
  write: (value) => value.join('|'),
};
