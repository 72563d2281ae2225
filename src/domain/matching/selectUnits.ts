import type { SystemPlan } from '../capacity/systemPlans';
import { formatKilowatts } from '../format';
import { unitTypeLabels } from '../labels';
import { sumBy } from '../numbers';
import { outdoorUnitTypes, type SystemType, type UnitType } from '../survey/types';
import { findSmallest, listCandidates, suitsSystem, type EquipmentIndex } from './equipmentIndex';
import { hasEnoughPorts, isWithinMaxRatio, isWithinPipeLimits } from './limits';
import type { EquipmentItem, IndoorMatch, SystemMeasurements, UnitMatch } from './types';

export type Selection = Pick<UnitMatch, 'item' | 'reason'>;

function getUnitNoun(unitType: UnitType): string {
  const label = unitTypeLabels[unitType];
  return unitType === 'vrf_outdoor' ? label : label.toLowerCase();
}

function explainNoMatch(candidates: readonly EquipmentItem[], unitType: UnitType, qualifier = ''): Selection {
  const largest = candidates[candidates.length - 1];
  const noun = `${getUnitNoun(unitType)}${qualifier}`;
  const reason = largest
    ? `Largest ${noun} is ${formatKilowatts(largest.capacityW)}`
    : `This brand has no ${noun} for this kind of system`;
  return { item: null, reason };
}

export function selectSmallestUnit(
  index: EquipmentIndex,
  systemType: SystemType,
  unitType: UnitType,
  requiredW: number | null,
): Selection {
  if (requiredW === null) return { item: null, reason: 'The capacity needed is not known yet' };
  const candidates = listCandidates(index, systemType, unitType);
  const item = findSmallest(candidates, requiredW);
  return item
    ? { item, reason: `Smallest that covers ${formatKilowatts(requiredW)}` }
    : explainNoMatch(candidates, unitType);
}

/** The outdoor row that `indoorItem.pairedSku` names, if the brand has it for `systemType`. */
export function findPairedUnit(
  index: EquipmentIndex,
  systemType: SystemType,
  indoorItem: EquipmentItem | null,
): EquipmentItem | null {
  const item = indoorItem?.pairedSku === undefined ? undefined : index.itemsBySku.get(indoorItem.pairedSku);
  const isUsable =
    item && outdoorUnitTypes.some((type) => type === item.unitType) && suitsSystem(item, systemType);
  return isUsable ? item : null;
}

/** The outdoor unit of a single-split or ducted system. */
export function selectOwnOutdoorUnit(
  index: EquipmentIndex,
  systemType: SystemType,
  indoorMatch: IndoorMatch | undefined,
): Selection {
  const indoorItem = indoorMatch?.item ?? null;
  const pairedItem = findPairedUnit(index, systemType, indoorItem);
  if (indoorItem && pairedItem) return { item: pairedItem, reason: `Paired with ${indoorItem.sku}` };
  return selectSmallestUnit(index, systemType, 'outdoor_single', indoorMatch?.capacityW ?? null);
}

/** The outdoor unit of a multi-split or VRF system. Units without a capacity yet add nothing. */
export function selectSharedOutdoorUnit(
  index: EquipmentIndex,
  plan: SystemPlan,
  measurements: SystemMeasurements,
): Selection {
  const requiredW = sumBy(plan.units, (unit) => unit.requiredW ?? 0);
  if (requiredW === 0) return { item: null, reason: 'The capacity needed is not known yet' };

  const allCandidates = listCandidates(index, plan.system.type, plan.outdoorUnitType);
  const hasPorts = (item: EquipmentItem): boolean => hasEnoughPorts(item, measurements);
  const smallest = findSmallest(allCandidates, requiredW, hasPorts);
  if (smallest) {
    const item =
      findSmallest(
        allCandidates,
        requiredW,
        (row) => hasPorts(row) && isWithinPipeLimits(row, measurements),
      ) ?? smallest;
    const qualifier = item === smallest ? '' : ' within its pipe limits';
    return { item, reason: `Smallest that covers ${formatKilowatts(requiredW)}${qualifier}` };
  }

  const candidates = allCandidates.filter(hasPorts);
  const loadW = plan.loadW ?? requiredW;
  const usableItems = candidates.filter(
    (item) => item.capacityW >= loadW && isWithinMaxRatio(item, measurements),
  );
  const largest = usableItems[usableItems.length - 1];
  // The first row of the largest capacity is the cheapest.
  const item = largest && findSmallest(usableItems, largest.capacityW);
  if (item) return { item, reason: `Largest available, and covers the ${formatKilowatts(loadW)} load` };

  const qualifier = candidates.length < allCandidates.length ? ` with ${measurements.unitCount} ports` : '';
  return explainNoMatch(candidates, plan.outdoorUnitType, qualifier);
}
