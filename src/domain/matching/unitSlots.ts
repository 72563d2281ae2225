import type { SystemCapacity } from '../capacity/unitCapacity';
import { allowsSeveralUnits } from '../survey/systems';
import type { SystemType, UnitType } from '../survey/types';
import type { SystemMatch, UnitMatch } from './types';

/** A position in a system that one piece of equipment fills, indoor or outdoor. */
export interface UnitSlot {
  match: UnitMatch;
  systemId: string;
  systemType: SystemType;
  /** `null` for the outdoor unit. */
  indoorUnitId: string | null;
  unitType: UnitType;
  /** The rooms of an indoor unit, or the system of an outdoor unit. */
  name: string;
  /** The capacity that automatic matching covers. */
  requiredW: number | null;
  /** The smallest capacity that still does the job: the calculated load where that is lower. */
  minimumW: number | null;
}

function getCapacityNeeds({ requiredW, loadW }: SystemCapacity): Pick<UnitSlot, 'requiredW' | 'minimumW'> {
  return { requiredW, minimumW: requiredW === null ? null : Math.min(requiredW, loadW ?? requiredW) };
}

/** The outdoor unit first. A set has no outdoor slot. */
export function listUnitSlots({ plan, indoorMatches, outdoorMatch }: SystemMatch): UnitSlot[] {
  const { id: systemId, type: systemType } = plan.system;
  const indoorSlots = indoorMatches.map((match): UnitSlot => {
    const { unit, name } = match.plan;
    const needs = getCapacityNeeds(match.plan);
    return { match, systemId, systemType, indoorUnitId: unit.id, unitType: unit.unitType, name, ...needs };
  });
  if (!outdoorMatch) return indoorSlots;

  const indoorW = indoorMatches[0]?.capacityW ?? null;
  const needs = getCapacityNeeds(allowsSeveralUnits(systemType) ? plan : { requiredW: indoorW, loadW: null });
  const { outdoorUnitType: unitType, name } = plan;
  return [
    { match: outdoorMatch, systemId, systemType, indoorUnitId: null, unitType, name, ...needs },
    ...indoorSlots,
  ];
}
