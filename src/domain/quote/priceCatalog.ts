import { groupBy } from '../collections';
import { compareSkus, indexEquipment, type EquipmentIndex } from '../matching/equipmentIndex';
import { getItemPipeSize } from '../matching/matchedPipework';
import { getPipeSizeKey } from '../pipes/pipeSizes';
import { isAutomaticItem } from '../prices/itemRoles';
import type { PriceBook, PriceBookItem, PriceKey, QuantityBasis } from '../prices/types';
import type { PipeSize, UnitType } from '../survey/types';
import { normalizeBrand } from '../text';

/** What an automatic row's quantity is multiplied by. */
export type AutomaticBasis = UnitType | QuantityBasis;

/** A price book indexed for calculation, so that a recalculation scans no price list. */
export interface PriceCatalog {
  book: PriceBook;
  equipment: EquipmentIndex;
  /** The winning row by `getMaterialPriceKey`. */
  materialItems: ReadonlyMap<string, PriceBookItem>;
  /** Ordered by SKU. */
  automaticItems: ReadonlyMap<AutomaticBasis | undefined, readonly PriceBookItem[]>;
}

export function getMaterialPriceKey(materialKey: PriceKey, pipeSize: PipeSize | null): string {
  return materialKey === 'pipe_pair' && pipeSize ? `${materialKey}:${getPipeSizeKey(pipeSize)}` : materialKey;
}

/** Negative when `first` wins: the installer's link, then the brand's own row, lowest cost, first SKU. */
function comparePrecedence(first: PriceBookItem, second: PriceBookItem): number {
  return (
    Number(second.isLinked ?? false) - Number(first.isLinked ?? false) ||
    Number(Boolean(second.brand)) - Number(Boolean(first.brand)) ||
    first.costMinor - second.costMinor ||
    compareSkus(first, second)
  );
}

function indexMaterialItems(items: readonly PriceBookItem[]): Map<string, PriceBookItem> {
  const itemsByKey = new Map<string, PriceBookItem>();
  for (const item of items) {
    const pipeSize = getItemPipeSize(item);
    if (item.materialKey === undefined || (item.materialKey === 'pipe_pair' && !pipeSize)) continue;
    const priceKey = getMaterialPriceKey(item.materialKey, pipeSize);
    const winner = itemsByKey.get(priceKey);
    if (!winner || comparePrecedence(item, winner) < 0) itemsByKey.set(priceKey, item);
  }
  return itemsByKey;
}

export function indexPriceBook(book: PriceBook): PriceCatalog {
  const brand = normalizeBrand(book.brand);
  const items = book.items.filter((item) => !item.brand || normalizeBrand(item.brand) === brand);
  const automaticItems = items.filter(isAutomaticItem).sort(compareSkus);
  return {
    book,
    equipment: indexEquipment(items.filter((item) => item.brand)),
    materialItems: indexMaterialItems(items),
    automaticItems: groupBy(automaticItems, (item) => item.unitType ?? item.quantityBasis),
  };
}
