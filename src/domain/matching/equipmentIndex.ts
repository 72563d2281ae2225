import { groupBy } from '../collections';
import type { PriceBookItem, PriceItem } from '../prices/types';
import { allowsSeveralUnits } from '../survey/systems';
import { systemTypes, type SystemType, type UnitType } from '../survey/types';
import type { EquipmentItem } from './types';

export interface EquipmentIndex {
  itemsBySku: ReadonlyMap<string, EquipmentItem>;
  /** By system type and unit type, ordered by capacity, cost and SKU. */
  candidates: ReadonlyMap<SystemType, ReadonlyMap<UnitType, readonly EquipmentItem[]>>;
}

/** By UTF-16 code unit, so that the order does not depend on the phone's locale. */
export function compareSkus(first: PriceItem, second: PriceItem): number {
  if (first.sku === second.sku) return 0;
  return first.sku < second.sku ? -1 : 1;
}

function isEquipment(item: PriceBookItem): item is EquipmentItem {
  return item.category === 'equipment' && item.unitType !== undefined && item.capacityW !== undefined;
}

/** A set has its own outdoor unit, so it cannot join a shared one. */
export function suitsSystem(item: EquipmentItem, systemType: SystemType): boolean {
  if (item.includesOutdoor && allowsSeveralUnits(systemType)) return false;
  return !item.systemTypes?.length || item.systemTypes.includes(systemType);
}

export function indexEquipment(items: readonly PriceBookItem[]): EquipmentIndex {
  const equipment = items
    .filter(isEquipment)
    .sort((a, b) => a.capacityW - b.capacityW || a.costMinor - b.costMinor || compareSkus(a, b));
  return {
    itemsBySku: new Map(equipment.map((item) => [item.sku, item])),
    candidates: new Map(
      systemTypes.map((systemType) => {
        const suitableItems = equipment.filter((item) => suitsSystem(item, systemType));
        return [systemType, groupBy(suitableItems, (item) => item.unitType)];
      }),
    ),
  };
}

export function listCandidates(
  index: EquipmentIndex,
  systemType: SystemType,
  unitType: UnitType,
): readonly EquipmentItem[] {
  return index.candidates.get(systemType)?.get(unitType) ?? [];
}

/** Binary search for the first candidate of at least `capacityW`; `candidates.length` if there is none. */
export function findCapacityIndex(candidates: readonly EquipmentItem[], capacityW: number): number {
  let low = 0;
  let high = candidates.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((candidates[middle]?.capacityW ?? 0) < capacityW) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The first candidate of at least `capacityW` that `isAcceptable` accepts. */
export function findSmallest(
  candidates: readonly EquipmentItem[],
  capacityW: number,
  isAcceptable?: (item: EquipmentItem) => boolean,
): EquipmentItem | undefined {
  for (let index = findCapacityIndex(candidates, capacityW); index < candidates.length; index++) {
    const item = candidates[index];
    if (item && (isAcceptable?.(item) ?? true)) return item;
  }
  return undefined;
}
