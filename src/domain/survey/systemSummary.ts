import type { UnitCapacities } from '../capacity/unitCapacity';
import { sumBy } from '../numbers';
import { listSurveyPipeRuns } from '../pipes/pipeRuns';
import type { IndoorUnit, System } from './types';

/** An unmeasured length counts as zero. */
export interface SystemSummary {
  totalRunMm: number;
  maxHeightDifferenceMm: number;
  pumpCount: number;
}

export function countPumps(units: readonly IndoorUnit[]): number {
  return units.filter((unit) => unit.condensate === 'pump').length;
}

export function summarizeSystem(system: System, capacities: UnitCapacities): SystemSummary {
  const units = system.indoorUnits;
  return {
    totalRunMm: sumBy(listSurveyPipeRuns(system, capacities), (run) => run.lengthMm ?? 0),
    maxHeightDifferenceMm: Math.max(0, ...units.map((unit) => Math.abs(unit.heightDifferenceMm ?? 0))),
    pumpCount: countPumps(units),
  };
}
