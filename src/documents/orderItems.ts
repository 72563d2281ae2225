import { groupBy } from '../domain/collections';
import { sumBy } from '../domain/numbers';
import type { QuoteLine, QuoteVariant } from '../domain/quote/types';

export type OrderItem = Pick<QuoteLine, 'kind' | 'sku' | 'description' | 'unit' | 'quantityMilli'>;

/** Labour, the extra pipework charge and a custom line that is not a stocked item have no supplier. */
function isSupplied({ kind, sku, unit }: QuoteLine): boolean {
  if (kind === 'custom') return sku !== null && (unit === 'each' || unit === 'm');
  return kind !== 'labour' && kind !== 'extra_pipe';
}

/** The goods of `variant`, with the quantities of one SKU added together. */
export function listOrderItems(variant: QuoteVariant): OrderItem[] {
  const suppliedLines = variant.result.lines.filter((line) => isSupplied(line) && line.quantityMilli > 0);
  const linesBySku = groupBy(suppliedLines, (line) => line.sku ?? line.sourceKey);
  return [...linesBySku.values()].flatMap((lines) => {
    if (!lines[0]) return [];
    const { kind, sku, description, unit } = lines[0];
    return { kind, sku, description, unit, quantityMilli: sumBy(lines, (line) => line.quantityMilli) };
  });
}
