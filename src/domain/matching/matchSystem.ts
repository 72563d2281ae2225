import type { SystemPlan, UnitPlan } from '../capacity/systemPlans';
import { allowsSeveralUnits } from '../survey/systems';
import type { SystemType, UnitType } from '../survey/types';
import { suitsSystem, type EquipmentIndex } from './equipmentIndex';
import { measureAgainstLimits } from './limits';
import { selectOwnOutdoorUnit, selectSharedOutdoorUnit, selectSmallestUnit } from './selectUnits';
import type { IndoorMatch, SystemMatch, UnitMatch } from './types';

/** Price list SKU by `sourceKey`. */
type Swaps = Readonly<Record<string, string>>;

function getIndoorSourceKey(indoorUnitId: string): string {
  return `indoor:${indoorUnitId}`;
}

export function getOutdoorSourceKey(systemId: string): string {
  return `outdoor:${systemId}`;
}

/** `null` without a swap, or when its row has gone or no longer suits the unit or the system. */
function matchSwap(
  index: EquipmentIndex,
  swaps: Swaps,
  sourceKey: string,
  systemType: SystemType,
  unitType: UnitType,
): UnitMatch | null {
  const sku = swaps[sourceKey];
  const item = sku === undefined ? undefined : index.itemsBySku.get(sku);
  if (!item || item.unitType !== unitType || !suitsSystem(item, systemType)) return null;
  return { sourceKey, item, isSwapped: true, reason: 'Chosen by you' };
}

function matchIndoorUnit(
  index: EquipmentIndex,
  swaps: Swaps,
  systemType: SystemType,
  plan: UnitPlan,
): IndoorMatch {
  const { unit, requiredW } = plan;
  const sourceKey = getIndoorSourceKey(unit.id);
  const match = matchSwap(index, swaps, sourceKey, systemType, unit.unitType) ?? {
    sourceKey,
    isSwapped: false,
    ...selectSmallestUnit(index, systemType, unit.unitType, requiredW),
  };
  return { ...match, plan, capacityW: match.item?.capacityW ?? requiredW };
}

export function matchSystem(plan: SystemPlan, index: EquipmentIndex, swaps: Swaps): SystemMatch {
  const { system } = plan;
  const indoorMatches = plan.units.map((unit) => matchIndoorUnit(index, swaps, system.type, unit));
  const measurements = measureAgainstLimits(
    system,
    indoorMatches.map((match) => match.capacityW),
  );

  const [firstMatch] = indoorMatches;
  if (firstMatch?.item?.includesOutdoor) {
    return { plan, indoorMatches, outdoorMatch: null, outdoorItem: firstMatch.item, measurements };
  }

  const sourceKey = getOutdoorSourceKey(system.id);
  const outdoorMatch = matchSwap(index, swaps, sourceKey, system.type, plan.outdoorUnitType) ?? {
    sourceKey,
    isSwapped: false,
    ...(allowsSeveralUnits(system.type)
      ? selectSharedOutdoorUnit(index, plan, measurements)
      : selectOwnOutdoorUnit(index, system.type, firstMatch)),
  };
  return { plan, indoorMatches, outdoorMatch, outdoorItem: outdoorMatch.item, measurements };
}
