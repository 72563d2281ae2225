import { groupBy } from '../collections';
import { compareSkus, indexEquipment, type EquipmentIndex } from '../matching/equipmentIndex';
import { getItemPipeSize } from '../matching/matchedPipework';
import { getPipeSizeKey } from '../pipes/pipeSizes';
import { isAutomaticItem } from '../prices/itemRoles';
import { needsPackLength } from '../prices/links';
import { convertToCountedUnit } from '../prices/supplierPack';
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
  /** Coils and drums, which price nothing until a link gives their length. By `getMaterialPriceKey`. */
  packItems: ReadonlyMap<string, PriceBookItem>;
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

function isPack(item: PriceBookItem): boolean {
  return item.materialKey !== undefined && needsPackLength({ materialKey: item.materialKey }, item);
}

function indexMaterialItems(items: readonly PriceBookItem[]): Map<string, PriceBookItem> {
  const itemsByKey = new Map<string, PriceBookItem>();
  for (const row of items) {
    const { materialKey } = row;
    const pipeSize = getItemPipeSize(row);
    if (materialKey === undefined || (materialKey === 'pipe_pair' && !pipeSize)) continue;
    // A linked row was converted when its link was applied.
    const item = row.isLinked ? row : { ...row, ...convertToCountedUnit(materialKey, row) };
    const priceKey = getMaterialPriceKey(materialKey, pipeSize);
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
    materialItems: indexMaterialItems(items.filter((item) => !isPack(item))),
    packItems: indexMaterialItems(items.filter(isPack)),
    automaticItems: groupBy(automaticItems, (item) => item.unitType ?? item.quantityBasis),
  };
}
