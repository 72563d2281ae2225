import type { PriceItem } from './types';

/** The row adds itself to a quote, by unit type or by quantity basis. */
export function isAutomaticItem(item: PriceItem): boolean {
  return item.category !== 'equipment' && (item.unitType !== undefined || item.quantityBasis !== undefined);
}

/** A calculation can select the row without a link. */
export function isCalculatedItem(item: PriceItem): boolean {
  return item.category === 'equipment' || item.materialKey !== undefined || isAutomaticItem(item);
}
