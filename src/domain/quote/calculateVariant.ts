import { planSystems, type SystemPlan } from '../capacity/systemPlans';
import { checkLimits } from '../matching/limits';
import { estimateTopUpGrams, listMatchedPipeRuns } from '../matching/matchedPipework';
import { getOutdoorSourceKey, matchSystem } from '../matching/matchSystem';
import type { SystemMatch } from '../matching/types';
import { listUnitSlots } from '../matching/unitSlots';
import { getPipeSourceKey, listMaterialLines } from '../materials/calculateMaterials';
import { sumPipeMm } from '../materials/groupMaterials';
import type { ExtraMaterial, MaterialEdits, MaterialLine } from '../materials/types';
import type { PipeRun } from '../pipes/pipeRuns';
import { getUnservedRooms } from '../survey/completeness';
import type { Survey } from '../survey/types';
import { applyLineEdits } from './applyLineEdits';
import { countBases, listAutomaticLines, type BasisCounts } from './automaticLines';
import { checkLineEdits, checkMaterialOverrides, listOrphanedEdits } from './editChecks';
import { listMaterialQuoteLines, priceExtraMaterial } from './materialLines';
import { listPipeSizeNotices, listSystemNotices } from './notices';
import { getMaterialPriceKey, type PriceCatalog } from './priceCatalog';
import { checkSurvey } from './surveyChecks';
import { createEquipmentLine, listExtraPipeLines } from './systemLines';
import { calculateTotals, type TotalsSettings } from './totals';
import type { FailedCheck, SystemReport, VariantEdits, VariantResult } from './types';
import { checkPrices, checkZeroPrices, checkSystemReport, checkUnitSlot } from './variantChecks';

export interface QuotedSurvey extends Survey {
  materialEdits: MaterialEdits;
}

/** The part of the calculation that is the same for every brand. */
export interface QuoteBasis {
  plans: SystemPlan[];
  schedule: MaterialLine[];
  extras: ExtraMaterial[];
  basisCounts: BasisCounts;
  failedChecks: FailedCheck[];
  notices: string[];
}

export function prepareQuoteBasis(survey: QuotedSurvey): QuoteBasis {
  const plans = planSystems(survey);
  const schedule = listMaterialLines(plans, survey.materialEdits);
  return {
    plans,
    schedule,
    extras: survey.materialEdits.extras,
    basisCounts: countBases(plans, sumPipeMm(schedule)),
    failedChecks: [...checkSurvey(plans), ...checkMaterialOverrides(schedule, survey.materialEdits)],
    notices: getUnservedRooms(survey).map((room) => `${room.name} has no unit, so it is not in the price.`),
  };
}

export function reportSystem(
  match: SystemMatch,
  runs: readonly PipeRun[],
  catalog: PriceCatalog,
): SystemReport {
  const { plan, outdoorItem, outdoorMatch, indoorMatches, measurements } = match;
  const { id: systemId, type: systemType } = plan.system;
  return {
    systemId,
    name: plan.name,
    outdoorSku: outdoorItem?.sku ?? null,
    outdoorSourceKey: (outdoorMatch ?? indoorMatches[0])?.sourceKey ?? getOutdoorSourceKey(systemId),
    limits: outdoorItem ? checkLimits(outdoorItem, systemType, measurements) : [],
    topUpGrams: estimateTopUpGrams(match, runs, (size) =>
      catalog.materialItems.get(getMaterialPriceKey('pipe_pair', size)),
    ),
  };
}

export function calculateVariant(
  basis: QuoteBasis,
  variant: TotalsSettings & { edits: VariantEdits },
  catalog: PriceCatalog,
): VariantResult {
  const { edits } = variant;
  const matches = basis.plans.map((plan) => matchSystem(plan, catalog.equipment, edits.swaps));
  const slots = matches.flatMap(listUnitSlots);
  const pipework = matches.map((match) => ({ match, runs: listMatchedPipeRuns(match) }));
  const pipeSizes = new Map(
    pipework.flatMap(({ runs }) => runs).map((run) => [getPipeSourceKey(run), run.size]),
  );
  const systems = pipework.map(({ match, runs }) => reportSystem(match, runs, catalog));

  const calculatedLines = [
    ...slots.map((slot) => createEquipmentLine(slot, catalog)),
    ...listMaterialQuoteLines(basis.schedule, pipeSizes, catalog),
    ...basis.extras.map((extra) => priceExtraMaterial(extra, edits.extraPrices[extra.id], catalog.book)),
    ...listAutomaticLines(basis.basisCounts, catalog),
    ...matches.flatMap((match) => listExtraPipeLines(match, catalog)),
  ];
  const { lines, removedLines } = applyLineEdits(calculatedLines, edits);

  const unmatchedLines = [...lines, ...removedLines].filter((line) => line.pricing === 'unmatched');
  const unmatchedKeys = new Set(unmatchedLines.map((line) => line.sourceKey));
  const failedChecks = [
    ...basis.failedChecks,
    ...slots.flatMap((slot) => checkUnitSlot(slot, unmatchedKeys)),
    ...systems.flatMap(checkSystemReport),
    ...checkPrices(lines, catalog),
    ...checkZeroPrices(lines),
    ...checkLineEdits(calculatedLines, edits),
  ];

  return {
    lines,
    removedLines,
    failedChecks,
    isComplete: failedChecks.every((check) => check.severity !== 'error'),
    totals: calculateTotals(lines, variant),
    systems,
    notices: [
      ...basis.notices,
      ...matches.flatMap((match) => listSystemNotices(match, catalog)),
      ...removedLines.map((line) => `You removed “${line.description}” from the price.`),
      ...listPipeSizeNotices(basis.schedule, pipeSizes),
    ],
    orphanedEdits: listOrphanedEdits(calculatedLines, slots, edits),
  };
}
