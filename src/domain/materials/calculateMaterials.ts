import { planSystems, type SystemPlan } from '../capacity/systemPlans';
import { groupBy } from '../collections';
import { formatKilowatts, formatMetres, formatPipeSize, formatQuantity } from '../format';
import { unitTypeLabels } from '../labels';
import { MILLI, sumBy } from '../numbers';
import { getRunName, listPipeRuns, type PipeRun } from '../pipes/pipeRuns';
import { priceKeyDefinitions } from '../prices/labels';
import type { Survey, UnitType } from '../survey/types';
import { materialDefinitions } from './materialDefinitions';
import { calculatePipePurchaseMm, measureSystem, type Contribution } from './measureMaterials';
import {
  materialKeys,
  type ExtraMaterial,
  type MaterialEdits,
  type MaterialKey,
  type MaterialLine,
  type MaterialOverride,
} from './types';

type LineFields = Pick<MaterialLine, 'sourceKey' | 'group' | 'description' | 'unit' | 'detail'> &
  Partial<Pick<MaterialLine, 'workings' | 'materialKey' | 'pipeSize'>>;

export function getPipeSourceKey(run: PipeRun): string {
  return `pipe:${run.key}`;
}

export function getExtraSourceKey(extraId: string): string {
  return `extra:${extraId}`;
}

/** "Ducted unit, 6.0 kW". */
export function describeUnit(unitType: UnitType, capacityW: number | null): string {
  const label = unitTypeLabels[unitType];
  return capacityW === null ? label : `${label}, ${formatKilowatts(capacityW)}`;
}

function createLine(fields: LineFields, quantityMilli: number): MaterialLine {
  return {
    workings: [],
    materialKey: null,
    pipeSize: null,
    quantityMilli,
    calculatedQuantityMilli: quantityMilli,
    isOverridden: false,
    ...fields,
  };
}

function createUnitLine(sourceKey: string, description: string, detail: string): MaterialLine {
  return createLine({ sourceKey, group: 'units', description, unit: 'each', detail }, MILLI);
}

function listUnitLines(plan: SystemPlan): MaterialLine[] {
  return [
    ...plan.units.map(({ unit, requiredW, name }) =>
      createUnitLine(`indoor:${unit.id}`, describeUnit(unit.unitType, requiredW), name),
    ),
    createUnitLine(
      `outdoor:${plan.system.id}`,
      describeUnit(plan.outdoorUnitType, plan.requiredW),
      [plan.name, plan.system.outdoorPosition].filter(Boolean).join(' · '),
    ),
  ];
}

function createPipeLine(run: PipeRun, plan: SystemPlan): MaterialLine {
  const lengthMm = run.lengthMm ?? 0;
  const fields: LineFields = {
    sourceKey: getPipeSourceKey(run),
    group: 'pipe',
    description: `${getRunName(run, plan)} · ${run.size ? formatPipeSize(run.size) : 'size not known'}`,
    unit: 'm',
    detail: `${formatMetres(lengthMm)} + 10%, rounded up`,
    workings: run.capacityW === null ? [] : [`Sized for ${formatKilowatts(run.capacityW)}`],
    materialKey: 'pipe_pair',
    pipeSize: run.size,
  };
  return createLine(fields, calculatePipePurchaseMm(lengthMm));
}

function createKeyedLine(materialKey: MaterialKey, contributions: readonly Contribution[]): MaterialLine {
  const { label, group, rule } = materialDefinitions[materialKey];
  const { unit } = priceKeyDefinitions[materialKey];
  const workings = contributions.map(
    ({ sourceName, quantityMilli }) => `${sourceName}: ${formatQuantity(quantityMilli, unit)}`,
  );
  return createLine(
    { sourceKey: materialKey, group, description: label, unit, detail: rule, workings, materialKey },
    sumBy(contributions, (contribution) => contribution.quantityMilli),
  );
}

function createKeptLine(sourceKey: string, override: MaterialOverride): MaterialLine {
  const { description, materialKey, pipeSize } = override;
  const { group } = materialDefinitions[materialKey];
  const { unit } = priceKeyDefinitions[materialKey];
  return createLine(
    { sourceKey, group, description, unit, detail: 'No longer in the survey', materialKey, pipeSize },
    0,
  );
}

function createExtraLine({ id, sku, description, unit, quantityMilli }: ExtraMaterial): MaterialLine {
  const detail = sku === null ? 'Added by you' : `Added by you · ${sku}`;
  return createLine(
    { sourceKey: getExtraSourceKey(id), group: 'extras', description, unit, detail },
    quantityMilli,
  );
}

function listCalculatedLines(plans: readonly SystemPlan[]): MaterialLine[] {
  const systems = plans.map((plan) => ({
    plan,
    runs: listPipeRuns(
      plan.system,
      plan.units.map((unit) => unit.requiredW),
    ),
  }));
  const contributionsByKey = groupBy(
    systems.flatMap(({ plan, runs }) => measureSystem(plan, runs)),
    (contribution) => contribution.materialKey,
  );
  return [
    ...plans.flatMap(listUnitLines),
    ...systems.flatMap(({ plan, runs }) => runs.map((run) => createPipeLine(run, plan))),
    ...materialKeys.map((key) => createKeyedLine(key, contributionsByKey.get(key) ?? [])),
  ].filter((line) => line.quantityMilli > 0);
}

/** `calculateMaterials` for a caller that already has the plans. */
export function listMaterialLines(plans: readonly SystemPlan[], edits: MaterialEdits): MaterialLine[] {
  const calculatedLines = listCalculatedLines(plans);
  const calculatedKeys = new Set(calculatedLines.map((line) => line.sourceKey));
  const keptLines = Object.entries(edits.overrides)
    .filter(([sourceKey, override]) => override.isKept && !calculatedKeys.has(sourceKey))
    .map(([sourceKey, override]) => createKeptLine(sourceKey, override));
  const overriddenLines = [...calculatedLines, ...keptLines].map((line) => {
    const override = edits.overrides[line.sourceKey];
    return override ? { ...line, quantityMilli: override.quantityMilli, isOverridden: true } : line;
  });
  return [...overriddenLines, ...edits.extras.map(createExtraLine)];
}

/** The schedule. A line overridden to zero stays, so that it can be reset; other zero lines are left out. */
export function calculateMaterials(survey: Survey, edits: MaterialEdits): MaterialLine[] {
  return listMaterialLines(planSystems(survey), edits);
}
