import { HUNDRED_PERCENT, MILLI, scaleRounded, sumBy } from '../numbers';
import { listPipeRuns, measureUnitDistancesMm } from '../pipes/pipeRuns';
import { allowsSeveralUnits } from '../survey/systems';
import type { System, SystemType } from '../survey/types';
import type { EquipmentItem, LimitCheck, LimitCode, SystemMeasurements } from './types';

const DEFAULT_MIN_RATIO = 80 * MILLI;
const DEFAULT_MAX_RATIO = 130 * MILLI;

export const limitSeverities: Record<LimitCode, 'error' | 'warning'> = {
  too_many_indoor_units: 'error',
  pipe_length_exceeded: 'error',
  total_pipe_length_exceeded: 'error',
  height_difference_exceeded: 'error',
  pipe_length_below_minimum: 'warning',
  connection_ratio_out_of_range: 'warning',
};

/** `capacitiesW` is in the order of `system.indoorUnits`. */
export function measureAgainstLimits(
  system: System,
  capacitiesW: readonly (number | null)[],
): SystemMeasurements {
  const units = system.indoorUnits;
  const runs = listPipeRuns(system, capacitiesW);
  const distancesMm = measureUnitDistancesMm(system);
  return {
    unitCount: units.length,
    connectedW: sumBy(capacitiesW, (capacityW) => capacityW ?? 0),
    farthestMm: Math.max(0, ...distancesMm),
    nearestMm: units.length === 0 ? 0 : Math.min(...distancesMm),
    totalMm: sumBy(runs, (run) => run.lengthMm ?? 0),
    heightMm: Math.max(0, ...units.map((unit) => Math.abs(unit.heightDifferenceMm ?? 0))),
    hasAllCapacities: !capacitiesW.includes(null),
    hasAllLengths: runs.every((run) => run.lengthMm !== null),
    hasAllHeights: units.every((unit) => unit.heightDifferenceMm !== null),
  };
}

export function hasEnoughPorts(item: EquipmentItem, { unitCount }: SystemMeasurements): boolean {
  return unitCount <= (item.maxIndoorUnits ?? Infinity);
}

export function isWithinPipeLimits(item: EquipmentItem, measurements: SystemMeasurements): boolean {
  return (
    measurements.farthestMm <= (item.maxPipeMm ?? Infinity) &&
    measurements.totalMm <= (item.maxTotalPipeMm ?? Infinity) &&
    measurements.heightMm <= (item.maxHeightMm ?? Infinity)
  );
}

/** Compared by cross-multiplication, so that no rounding moves a ratio across its limit. */
export function isWithinMaxRatio(item: EquipmentItem, { connectedW }: SystemMeasurements): boolean {
  return connectedW * HUNDRED_PERCENT <= (item.maxRatioMilliPercent ?? DEFAULT_MAX_RATIO) * item.capacityW;
}

function checkMaximum(
  code: LimitCode,
  value: number,
  max: number | undefined,
  isMeasured: boolean,
): LimitCheck {
  if (max === undefined) return { code, value, min: null, max: null, status: 'not_checked' };
  const statusWithinLimit = isMeasured ? 'passed' : 'not_checked';
  return { code, value, min: null, max, status: value > max ? 'failed' : statusWithinLimit };
}

function checkMinimumLength(
  item: EquipmentItem,
  { nearestMm, hasAllLengths }: SystemMeasurements,
): LimitCheck {
  const min = item.minPipeMm ?? null;
  const check = { code: 'pipe_length_below_minimum', value: nearestMm, min, max: null } as const;
  if (min === null || !hasAllLengths) return { ...check, status: 'not_checked' };
  return { ...check, status: nearestMm < min ? 'failed' : 'passed' };
}

function checkRatio(item: EquipmentItem, measurements: SystemMeasurements): LimitCheck {
  const { connectedW, hasAllCapacities } = measurements;
  const min = item.minRatioMilliPercent ?? DEFAULT_MIN_RATIO;
  const max = item.maxRatioMilliPercent ?? DEFAULT_MAX_RATIO;
  const value = scaleRounded(connectedW, HUNDRED_PERCENT, item.capacityW);
  const check = { code: 'connection_ratio_out_of_range', value, min, max } as const;
  if (!hasAllCapacities) return { ...check, status: 'not_checked' };
  const isInRange =
    isWithinMaxRatio(item, measurements) && connectedW * HUNDRED_PERCENT >= min * item.capacityW;
  return { ...check, status: isInRange ? 'passed' : 'failed' };
}

/** The limits of the outdoor row `item` that apply to a system of `systemType`. */
export function checkLimits(
  item: EquipmentItem,
  systemType: SystemType,
  measurements: SystemMeasurements,
): LimitCheck[] {
  const { unitCount, farthestMm, totalMm, heightMm, hasAllLengths, hasAllHeights } = measurements;
  const isShared = allowsSeveralUnits(systemType);
  const checks: LimitCheck[] = [];
  if (isShared || unitCount > 1) {
    const portCount = item.maxIndoorUnits ?? (isShared ? undefined : 1);
    checks.push(checkMaximum('too_many_indoor_units', unitCount, portCount, true));
  }
  if (isShared) checks.push(checkRatio(item, measurements));
  checks.push(checkMaximum('pipe_length_exceeded', farthestMm, item.maxPipeMm, hasAllLengths));
  // With one run, a blank total limit says nothing that the longest route does not.
  if (isShared || item.maxTotalPipeMm !== undefined) {
    checks.push(checkMaximum('total_pipe_length_exceeded', totalMm, item.maxTotalPipeMm, hasAllLengths));
  }
  checks.push(checkMaximum('height_difference_exceeded', heightMm, item.maxHeightMm, hasAllHeights));
  checks.push(checkMinimumLength(item, measurements));
  return checks;
}
