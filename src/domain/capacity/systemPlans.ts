import { getSystemName, getUnitName } from '../survey/descriptions';
import type { IndoorUnit, OutdoorUnitType, Survey, System, SystemType } from '../survey/types';
import {
  calculateSystemCapacity,
  calculateUnitCapacities,
  getUnitCapacity,
  type SystemCapacity,
  type UnitCapacity,
} from './unitCapacity';

const outdoorUnitTypesBySystem: Record<SystemType, OutdoorUnitType> = {
  single: 'outdoor_single',
  ducted: 'outdoor_single',
  multi: 'outdoor_multi',
  vrf: 'vrf_outdoor',
};

export interface UnitPlan extends UnitCapacity {
  unit: IndoorUnit;
  /** The names of its rooms. */
  name: string;
}

/** A system with its names and capacities resolved. It is the same for every brand. */
export interface SystemPlan extends SystemCapacity {
  system: System;
  name: string;
  outdoorUnitType: OutdoorUnitType;
  units: UnitPlan[];
}

export function planSystems(survey: Survey): SystemPlan[] {
  const capacities = calculateUnitCapacities(survey);
  return survey.systems.map((system) => ({
    ...calculateSystemCapacity(system, capacities),
    system,
    name: getSystemName(system, survey.systems),
    outdoorUnitType: outdoorUnitTypesBySystem[system.type],
    units: system.indoorUnits.map((unit) => {
      const capacity = getUnitCapacity(capacities, unit.id);
      return { ...capacity, unit, name: getUnitName(unit, capacity.rooms) };
    }),
  }));
}
