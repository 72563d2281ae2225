import { MILLI, scaleRounded } from '../numbers';
import { listPipeRuns, type PipeRun } from '../pipes/pipeRuns';
import { selectPipeSize } from '../pipes/pipeSizes';
import type { PriceItem } from '../prices/types';
import type { PipeSize } from '../survey/types';
import type { EquipmentItem, SystemMatch } from './types';

const MG_MM_PER_GRAM_METRE = MILLI * MILLI;

/** The row's own size, where it gives both pipes. */
export function getItemPipeSize({ liquidPipe, gasPipe }: PriceItem): PipeSize | null {
  return liquidPipe && gasPipe ? { liquid: liquidPipe, gas: gasPipe } : null;
}

function getModelPipeSize(item: EquipmentItem): PipeSize {
  return getItemPipeSize(item) ?? selectPipeSize(item.capacityW);
}

/** The system's runs, sized for the matched models. */
export function listMatchedPipeRuns({ plan, indoorMatches, outdoorItem }: SystemMatch): PipeRun[] {
  const capacitiesW = indoorMatches.map((match) => match.capacityW);
  return listPipeRuns(plan.system, capacitiesW).map((run) => {
    if (run.kind === 'spacing') return run;
    const item = run.kind === 'main' ? outdoorItem : indoorMatches[run.unitIndex]?.item;
    return item ? { ...run, size: getModelPipeSize(item) } : run;
  });
}

/** From the outdoor row, else the first indoor row that has one. */
export function getPrechargedMm({ outdoorItem, indoorMatches }: SystemMatch): number | null {
  const indoorMatch = indoorMatches.find((match) => match.item?.prechargedMm !== undefined);
  return outdoorItem?.prechargedMm ?? indoorMatch?.item?.prechargedMm ?? null;
}

/** All runs plus 10%, rounded to the nearest metre. */
export function calculateAllowedPipeMm(totalMm: number): number {
  return scaleRounded(totalMm, 11, 10 * MILLI) * MILLI;
}

function sumVrfChargeMgMm(
  runs: readonly PipeRun[],
  findPipeItem: (size: PipeSize) => PriceItem | undefined,
): number | null {
  let chargeMgMm = 0;
  for (const { size, lengthMm } of runs) {
    const rateMgPerM = size ? findPipeItem(size)?.refrigerantMgPerM : undefined;
    if (rateMgPerM === undefined) return null;
    chargeMgMm += (lengthMm ?? 0) * rateMgPerM;
  }
  return chargeMgMm;
}

function calculateSplitChargeMgMm(match: SystemMatch): number | null {
  const prechargedMm = getPrechargedMm(match);
  const rateMgPerM = match.outdoorItem?.refrigerantMgPerM;
  if (prechargedMm === null || rateMgPerM === undefined) return null;
  return Math.max(match.measurements.totalMm - prechargedMm, 0) * rateMgPerM;
}

/** `null` while a length is unmeasured, or when the price list lacks a figure that the estimate needs. */
export function estimateTopUpGrams(
  match: SystemMatch,
  runs: readonly PipeRun[],
  findPipeItem: (size: PipeSize) => PriceItem | undefined,
): number | null {
  if (!match.measurements.hasAllLengths) return null;
  const chargeMgMm =
    match.plan.system.type === 'vrf' ? sumVrfChargeMgMm(runs, findPipeItem) : calculateSplitChargeMgMm(match);
  return chargeMgMm === null ? null : scaleRounded(chargeMgMm, 1, MG_MM_PER_GRAM_METRE);
}
