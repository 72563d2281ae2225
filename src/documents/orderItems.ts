import { groupBy } from '../domain/collections';
import { MILLI, scaleRounded, sumBy } from '../domain/numbers';
import type { SupplierPack } from '../domain/prices/types';
import type { QuoteLine, QuoteVariant } from '../domain/quote/types';

export type OrderItem = Pick<QuoteLine, 'kind' | 'sku' | 'description' | 'unit' | 'quantityMilli'>;

/** Labour, the extra pipework charge and a custom line that is not a stocked item have no supplier. */
function isSupplied({ kind, sku, unit }: QuoteLine): boolean {
  if (kind === 'custom') return sku !== null && (unit === 'each' || unit === 'm');
  return kind !== 'labour' && kind !== 'extra_pipe';
}

/** Converts a quoted quantity to what the supplier sells: metres, or whole coils and drums. */
function convertToPack(quantityMilli: number, { unit, contentMilli }: SupplierPack): number {
  if (unit === 'm') return scaleRounded(quantityMilli, MILLI, contentMilli);
  return Math.ceil(quantityMilli / contentMilli) * MILLI;
}

function describeItem({ description, pricing, equipment }: QuoteLine): string {
  return pricing === 'unmatched' && equipment
    ? `${equipment.requirement} (model to be confirmed)`
    : description;
}

/** The goods of `variant` in the supplier's units, with the quantities of one SKU added together. */
export function listOrderItems(variant: QuoteVariant): OrderItem[] {
  const suppliedLines = variant.result.lines.filter((line) => isSupplied(line) && line.quantityMilli > 0);
  const linesBySku = groupBy(suppliedLines, (line) =>
    JSON.stringify([line.sku ?? line.sourceKey, line.pack]),
  );
  return [...linesBySku.values()].flatMap((lines) => {
    if (!lines[0]) return [];
    const { kind, sku, unit, pack } = lines[0];
    const quotedMilli = sumBy(lines, (line) => line.quantityMilli);
    const quantityMilli = pack ? convertToPack(quotedMilli, pack) : quotedMilli;
    return { kind, sku, description: describeItem(lines[0]), unit: pack?.unit ?? unit, quantityMilli };
  });
}
