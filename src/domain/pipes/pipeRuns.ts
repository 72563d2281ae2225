import type { SystemPlan } from '../capacity/systemPlans';
import { getUnitCapacity, type UnitCapacities } from '../capacity/unitCapacity';
import type { PipeSize, System } from '../survey/types';
import { selectPipeSize } from './pipeSizes';

interface RunMeasurements {
  /** Unique within a visit and stable across edits. */
  key: string;
  lengthMm: number | null;
  /** The capacity that the run feeds. `null` while a unit that it feeds has none. */
  capacityW: number | null;
  size: PipeSize | null;
}

export type PipeRun = RunMeasurements &
  (
    | { kind: 'main' }
    /** From joint `spacingIndex + 1` to joint `spacingIndex + 2`. */
    | { kind: 'spacing'; spacingIndex: number }
    | { kind: 'route'; indoorUnitId: string; unitIndex: number }
  );

export function countBranchJoints(system: System): number {
  return system.type === 'vrf' ? Math.max(system.indoorUnits.length - 1, 0) : 0;
}

function countSpacings(system: System): number {
  return Math.max(countBranchJoints(system) - 1, 0);
}

function hasMain(system: System): boolean {
  return system.type === 'vrf' || (system.type === 'multi' && system.mainLengthMm !== null);
}

function measureRun(key: string, lengthMm: number | null, capacityW: number | null): RunMeasurements {
  return { key, lengthMm, capacityW, size: capacityW === null ? null : selectPipeSize(capacityW) };
}

/** Element i is the sum of `capacitiesW` from index i to the end. */
function sumDownstream(capacitiesW: readonly (number | null)[]): (number | null)[] {
  const sums = [...capacitiesW];
  for (let index = sums.length - 2; index >= 0; index--) {
    const ownW = sums[index] ?? null;
    const downstreamW = sums[index + 1] ?? null;
    sums[index] = ownW === null || downstreamW === null ? null : ownW + downstreamW;
  }
  return sums;
}

/**
 * The main, the spacings, then the routes, each sized by the table on the capacity that it feeds.
 * `capacitiesW` is in the order of `system.indoorUnits`.
 */
export function listPipeRuns(system: System, capacitiesW: readonly (number | null)[]): PipeRun[] {
  const downstreamW = sumDownstream(capacitiesW);
  const runs: PipeRun[] = [];
  if (hasMain(system)) {
    runs.push({
      kind: 'main',
      ...measureRun(`main:${system.id}`, system.mainLengthMm, downstreamW[0] ?? null),
    });
  }
  for (let spacingIndex = 0; spacingIndex < countSpacings(system); spacingIndex++) {
    const key = `spacing:${system.id}:${spacingIndex}`;
    const lengthMm = system.jointSpacingsMm[spacingIndex] ?? null;
    runs.push({
      kind: 'spacing',
      spacingIndex,
      ...measureRun(key, lengthMm, downstreamW[spacingIndex + 1] ?? null),
    });
  }
  system.indoorUnits.forEach((unit, index) => {
    const measurements = measureRun(`route:${unit.id}`, unit.routeLengthMm, capacitiesW[index] ?? null);
    runs.push({ kind: 'route', indoorUnitId: unit.id, unitIndex: index, ...measurements });
  });
  return runs;
}

/** The runs as the survey sizes them: on required capacities. */
export function listSurveyPipeRuns(system: System, capacities: UnitCapacities): PipeRun[] {
  return listPipeRuns(
    system,
    system.indoorUnits.map((unit) => getUnitCapacity(capacities, unit.id).requiredW),
  );
}

/** The pipe length from the outdoor unit to each indoor unit. An unmeasured run counts as zero. */
export function measureUnitDistancesMm(system: System): number[] {
  const spacingCount = countSpacings(system);
  let trunkMm = hasMain(system) ? (system.mainLengthMm ?? 0) : 0;
  return system.indoorUnits.map((unit, index) => {
    // The last two units share the last joint.
    if (index >= 1 && index <= spacingCount) trunkMm += system.jointSpacingsMm[index - 1] ?? 0;
    return trunkMm + (unit.routeLengthMm ?? 0);
  });
}

/** "Lounge", "VRF main", "VRF joints 1–2". */
export function getRunName(run: PipeRun, plan: SystemPlan): string {
  switch (run.kind) {
    case 'main':
      return `${plan.name} main`;
    case 'spacing':
      return `${plan.name} joints ${run.spacingIndex + 1}–${run.spacingIndex + 2}`;
    case 'route':
      return plan.units[run.unitIndex]?.name ?? plan.name;
  }
}
