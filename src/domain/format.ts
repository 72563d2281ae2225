import { scaleRounded } from './numbers';
import type { PriceUnit } from './prices/types';
import type { PipeSize } from './survey/types';

const currencyPrefixes: Record<string, string> = {
  GBP: '£',
  EUR: '€',
  USD: '$',
  AUD: '$',
  CAD: '$',
  NZD: '$',
  SGD: '$',
  HKD: '$',
  INR: '₹',
  ZAR: 'R',
  PHP: '₱',
  NGN: '₦',
};

/** Writes an integer count of 10^-`decimalCount`, dropping trailing zeros after `minDecimalCount`. */
export function formatDecimal(value: number, decimalCount: number, minDecimalCount = 0): string {
  const scale = 10 ** decimalCount;
  if (minDecimalCount === 0 && value % scale === 0) return String(value / scale);
  const digits = String(Math.abs(value)).padStart(decimalCount + 1, '0');
  const pointIndex = digits.length - decimalCount;
  let endIndex = digits.length;
  while (endIndex > pointIndex + minDecimalCount && digits[endIndex - 1] === '0') endIndex--;
  const fraction = digits.slice(pointIndex, endIndex);
  return `${value < 0 ? '-' : ''}${digits.slice(0, pointIndex)}${fraction ? '.' : ''}${fraction}`;
}

export function getCurrencySymbol(currency: string): string {
  return currencyPrefixes[currency] ?? currency;
}

/** "1,299" for a non-negative integer. Regular expressions are slow on Hermes. */
function groupThousands(value: number): string {
  if (value < 1000) return String(value);
  return `${groupThousands(Math.floor(value / 1000))},${String(value % 1000).padStart(3, '0')}`;
}

function formatAmount(amountMinor: number, currency: string, digits: string): string {
  const prefix = currencyPrefixes[currency] ?? `${currency}\u00a0`;
  return `${amountMinor < 0 ? '−' : ''}${prefix}${digits}`;
}

/** "£1,299.00". */
export function formatMoney(amountMinor: number, currency: string): string {
  const magnitude = Math.abs(amountMinor);
  const fraction = String(magnitude % 100).padStart(2, '0');
  return formatAmount(amountMinor, currency, `${groupThousands(Math.floor(magnitude / 100))}.${fraction}`);
}

/** "£1,299", for summaries. */
export function formatWholeMoney(amountMinor: number, currency: string): string {
  return formatAmount(amountMinor, currency, groupThousands(scaleRounded(Math.abs(amountMinor), 1, 100)));
}

/** "12.5 m". */
export function formatMetres(lengthMm: number): string {
  return `${formatDecimal(lengthMm, 3)} m`;
}

/** "2.0 kW", "3.02 kW". */
export function formatKilowatts(powerW: number): string {
  return `${formatDecimal(scaleRounded(powerW, 1, 10), 2, 1)} kW`;
}

/** "9.975%". */
export function formatPercent(milliPercent: number): string {
  return `${formatDecimal(milliPercent, 3)}%`;
}

const unitSuffixes: Record<PriceUnit, string> = { each: '', job: '', m: ' m', hour: ' h' };

/** "14 m", "6.5 h", "4". */
export function formatQuantity(quantityMilli: number, unit: PriceUnit): string {
  return `${formatDecimal(quantityMilli, 3)}${unitSuffixes[unit]}`;
}

/** `1/4" + 1/2"`. */
export function formatPipeSize(size: PipeSize): string {
  return `${size.liquid}" + ${size.gas}"`;
}

/** "1 room", "1,200 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupThousands(count)} ${count === 1 ? singular : plural}`;
}
