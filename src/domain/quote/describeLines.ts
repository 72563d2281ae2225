import { formatMoney, formatPercent, formatQuantity } from '../format';
import { MILLI } from '../numbers';
import { getCalculatedValues } from './applyLineEdits';
import type { LineChange } from './lineChanges';
import { calculateLineTotal } from './totals';
import type { LineValues, Markup, QuoteLine, QuoteVariant } from './types';

function isOnePiece({ quantityMilli, unit }: LineValues): boolean {
  return quantityMilli === MILLI && (unit === 'each' || unit === 'job');
}

/** "14 m × £9.59", or the price alone for one piece. */
function formatLineFigures(values: LineValues, currency: string): string {
  const price = formatMoney(values.unitPriceMinor, currency);
  return isOnePiece(values) ? price : `${formatQuantity(values.quantityMilli, values.unit)} × ${price}`;
}

export function formatLineTotal({ pricing, totalMinor }: QuoteLine, currency: string): string {
  if (pricing === 'priced') return formatMoney(totalMinor, currency);
  return pricing === 'not_charged' ? 'Not charged' : 'No price';
}

/** "+£12.00", "−£3.50". */
export function formatDifference(differenceMinor: number, currency: string): string {
  return `${differenceMinor > 0 ? '+' : ''}${formatMoney(differenceMinor, currency)}`;
}

/** The caption under a line's description. */
export function describeLine(line: QuoteLine, currency: string): string {
  const { equipment, location, pricing, quantityMilli } = line;
  if (equipment && pricing === 'unmatched') {
    return `${location} · ${equipment.requirement}. ${line.workings.join('. ')}`;
  }
  const figures =
    pricing === 'priced' ? formatLineFigures(line, currency) : formatQuantity(quantityMilli, line.unit);
  return [isOnePiece(line) ? line.sku : figures, location].filter(Boolean).join(' · ');
}

/** "NV-W25 at £337.35" for another row, else the figures that differ. */
function describeOtherValues(other: LineValues, values: LineValues, currency: string): string {
  if (other.sku !== values.sku) {
    if (other.sku !== null) return `${other.sku} at ${formatMoney(calculateLineTotal(other), currency)}`;
    return other.unitPriceMinor === 0 ? 'without a price' : formatLineFigures(other, currency);
  }
  const isOnlyQuantity =
    other.unitPriceMinor === values.unitPriceMinor && other.quantityMilli !== values.quantityMilli;
  return isOnlyQuantity
    ? formatQuantity(other.quantityMilli, other.unit)
    : formatLineFigures(other, currency);
}

/** "Was 12 m, now 14 m", "Was NV-W25 at £337.35", "New". */
export function describeChange({ previous, current }: LineChange, currency: string): string {
  if (!previous) return 'New';
  if (!current) return `No longer needed · was ${formatLineFigures(previous, currency)}`;
  const before = `Was ${describeOtherValues(previous, current, currency)}`;
  return previous.sku === current.sku
    ? `${before}, now ${describeOtherValues(current, previous, currency)}`
    : before;
}

/** "Changed by you · calculated 14 m". `null` for a line without an edit. */
export function describeEdit(line: QuoteLine, currency: string): string | null {
  const { calculated, unitCostMinor, quantityMilli, unitPriceMinor } = line;
  if (!calculated) return null;
  if (unitCostMinor === null) return line.pricing === 'priced' ? 'Priced by you' : 'Changed by you';
  const hasSameFigures =
    calculated.quantityMilli === quantityMilli && calculated.unitPriceMinor === unitPriceMinor;
  return hasSameFigures
    ? 'Reworded by you'
    : `Changed by you · calculated ${describeOtherValues(calculated, line, currency)}`;
}

/** What the calculation gave when the installer edited `line`, and what it gives now. */
export function describeMovedEdit({ edits, currency }: QuoteVariant, line: QuoteLine): string {
  const calculated = getCalculatedValues(line);
  const baseline = edits.lines[line.sourceKey]?.baseline ?? calculated;
  const before = describeOtherValues(baseline, calculated, currency);
  return `The calculated line was ${before} when you changed it. It is now ${describeOtherValues(calculated, baseline, currency)}.`;
}

function describeMarkupSource(source: Markup['source']): string {
  if (source === 'item') return 'the row’s own mark-up';
  return source === 'default' ? 'your default mark-up' : `the mark-up rule for ${source}`;
}

/** The price row and mark-up behind a line. The cost and the percentage appear only if `showsCost`. */
export function explainPrice(line: QuoteLine, currency: string, showsCost: boolean): string[] {
  const { sku, markup, unitCostMinor } = line;
  if (markup === null || unitCostMinor === null) return [];
  const source = sku === null ? 'The figure that you entered' : `Price list row ${sku}`;
  const price = formatMoney(getCalculatedValues(line).unitPriceMinor, currency);
  if (!showsCost) return [`${source}: ${price}`];
  const rate = `${formatPercent(markup.milliPercent)} (${describeMarkupSource(markup.source)})`;
  return [source, `Cost ${formatMoney(unitCostMinor, currency)} + ${rate} = ${price}`];
}
