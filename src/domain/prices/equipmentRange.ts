import { getPipeSizeKey, selectPipeSize } from '../pipes/pipeSizes';
import { indoorUnitTypes, outdoorUnitTypes, type PipeSize, type UnitType } from '../survey/types';
import { normalizeBrand } from '../text';
import type { EquipmentRange, PriceItem } from './types';

export const unitTypes: UnitType[] = [...indoorUnitTypes, ...outdoorUnitTypes];

export function getStatedPipeSize({ liquidPipe, gasPipe }: PriceItem): PipeSize | undefined {
  return liquidPipe && gasPipe ? { liquid: liquidPipe, gas: gasPipe } : undefined;
}

export function getEquipmentRange(items: readonly PriceItem[]): EquipmentRange {
  const brands = new Map<string, string>();
  const foundUnitTypes = new Set<UnitType>();
  const pipeSizes = new Map<string, PipeSize>();
  for (const item of items) {
    const { brand, unitType, capacityW } = item;
    if (item.category !== 'equipment' || !brand || !unitType || !capacityW) continue;
    if (!brands.has(normalizeBrand(brand))) brands.set(normalizeBrand(brand), brand);
    foundUnitTypes.add(unitType);
    if (item.includesOutdoor) foundUnitTypes.add('outdoor_single');
    // A single-split has one run, sized by its indoor unit, and a multi-split's main is optional.
    if (unitType !== 'outdoor_single' && unitType !== 'outdoor_multi') {
      const pipeSize = getStatedPipeSize(item) ?? selectPipeSize(capacityW);
      pipeSizes.set(getPipeSizeKey(pipeSize), pipeSize);
    }
  }
  return {
    brands: [...brands].sort(([left], [right]) => (left < right ? -1 : 1)).map(([, brand]) => brand),
    unitTypes: unitTypes.filter((unitType) => foundUnitTypes.has(unitType)),
    pipeSizes: [...pipeSizes.values()],
  };
}
