import { omitKey, removeById, upsertById } from '../collections';
import type { PriceItem } from '../prices/types';
import type { Visit } from '../visit/types';
import type { ExtraMaterial, MaterialEdits, MaterialLine, MaterialOverride } from './types';

export interface OrphanedOverride extends MaterialOverride {
  sourceKey: string;
}

function setOverrides(visit: Visit, overrides: MaterialEdits['overrides']): Visit {
  return { ...visit, materialEdits: { ...visit.materialEdits, overrides } };
}

function setExtras(visit: Visit, extras: ExtraMaterial[]): Visit {
  return { ...visit, materialEdits: { ...visit.materialEdits, extras } };
}

export function resetMaterial(visit: Visit, sourceKey: string): Visit {
  return setOverrides(visit, omitKey(visit.materialEdits.overrides, sourceKey));
}

/** Also confirms an override whose calculated quantity has moved. The calculated quantity resets it. */
export function overrideMaterial(visit: Visit, line: MaterialLine, quantityMilli: number): Visit {
  const { sourceKey, materialKey, pipeSize, description, calculatedQuantityMilli } = line;
  if (materialKey === null) throw new Error(`The line with sourceKey ${sourceKey} takes no override`);
  if (quantityMilli === calculatedQuantityMilli) return resetMaterial(visit, sourceKey);
  const isKept = calculatedQuantityMilli === 0;
  return setOverrides(visit, {
    ...visit.materialEdits.overrides,
    [sourceKey]: { quantityMilli, calculatedQuantityMilli, description, materialKey, pipeSize, isKept },
  });
}

export function keepOrphanedOverride(visit: Visit, { sourceKey, ...override }: OrphanedOverride): Visit {
  return setOverrides(visit, {
    ...visit.materialEdits.overrides,
    [sourceKey]: { ...override, calculatedQuantityMilli: 0, isKept: true },
  });
}

/** The overrides that no line of the schedule takes. */
export function listOrphanedOverrides(
  lines: readonly MaterialLine[],
  edits: MaterialEdits,
): OrphanedOverride[] {
  const sourceKeys = new Set(lines.map((line) => line.sourceKey));
  return Object.entries(edits.overrides)
    .filter(([sourceKey]) => !sourceKeys.has(sourceKey))
    .map(([sourceKey, override]) => ({ ...override, sourceKey }));
}

/** The calculated quantity when `line` was overridden, or `null` if it has not moved since. */
export function getMovedQuantityMilli(line: MaterialLine, edits: MaterialEdits): number | null {
  const baselineMilli = edits.overrides[line.sourceKey]?.calculatedQuantityMilli ?? null;
  return baselineMilli === line.calculatedQuantityMilli ? null : baselineMilli;
}

/** `item` is the price list row that the material was chosen from, if any. */
export function createExtraMaterial(
  id: string,
  values: Pick<ExtraMaterial, 'description' | 'unit' | 'quantityMilli' | 'costMinor'>,
  item: PriceItem | undefined,
): ExtraMaterial {
  return {
    ...values,
    id,
    sku: item?.sku ?? null,
    category: item?.category ?? 'material',
    costMinor: item?.costMinor ?? values.costMinor,
    markupMilliPercent: item?.markupMilliPercent ?? null,
  };
}

export function saveExtraMaterial(visit: Visit, extra: ExtraMaterial): Visit {
  return setExtras(visit, upsertById(visit.materialEdits.extras, extra));
}

export function removeExtraMaterial(visit: Visit, extraId: string): Visit {
  return setExtras(visit, removeById(visit.materialEdits.extras, extraId));
}
