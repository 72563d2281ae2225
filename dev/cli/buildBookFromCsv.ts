import type { PricingSettings } from '../../src/domain/company/types';
import { getEquipmentRange } from '../../src/domain/prices/equipmentRange';
import { parsePriceList } from '../../src/domain/prices/parsePriceList';
import { buildPriceBook } from '../../src/domain/prices/priceBook';
import { emptyPriceLinks, type PriceBook } from '../../src/domain/prices/types';

/** The book that the app would build for `brand` after importing `bytes` as its first price list. */
export function buildBookFromCsv(bytes: Uint8Array, brand: string, settings: PricingSettings): PriceBook {
  const { items, markupRules } = parsePriceList(bytes);
  const { brands } = getEquipmentRange(items);
  const list = { id: 'csv', version: 1, linksRevision: 0, brands, markupRules };
  return buildPriceBook({ list, items, links: emptyPriceLinks, settings, brand });
}
