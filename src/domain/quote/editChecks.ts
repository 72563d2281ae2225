import type { UnitSlot } from '../matching/unitSlots';
import { getMovedQuantityMilli, listOrphanedOverrides } from '../materials/materialEdits';
import type { MaterialEdits, MaterialLine } from '../materials/types';
import { getCalculatedValues, hasEditMoved } from './applyLineEdits';
import { createCheck } from './surveyChecks';
import type { FailedCheck, OrphanedEdit, QuoteLine, VariantEdits } from './types';

/** Overrides in the schedule whose calculated quantity has moved, or whose line has gone. */
export function checkMaterialOverrides(
  schedule: readonly MaterialLine[],
  edits: MaterialEdits,
): FailedCheck[] {
  const movedLines = schedule.filter((line) => getMovedQuantityMilli(line, edits) !== null);
  return [...movedLines, ...listOrphanedOverrides(schedule, edits)].map(({ description }) =>
    createCheck(
      'warning',
      'override_needs_review',
      `${description}: the survey has changed since you set this quantity.`,
    ),
  );
}

export function checkLineEdits(calculatedLines: readonly QuoteLine[], edits: VariantEdits): FailedCheck[] {
  return calculatedLines.flatMap((line) => {
    const { sourceKey, description } = line;
    const edit = edits.lines[sourceKey];
    if (!edit || !hasEditMoved(edit, getCalculatedValues(line))) return [];
    const message = `${description} has changed since you ${edit.isRemoved ? 'removed' : 'edited'} this line.`;
    return [createCheck('warning', 'edit_needs_review', message, { sourceKey })];
  });
}

export function listOrphanedEdits(
  calculatedLines: readonly QuoteLine[],
  slots: readonly UnitSlot[],
  edits: VariantEdits,
): OrphanedEdit[] {
  const lineKeys = new Set(calculatedLines.map((line) => line.sourceKey));
  const slotsByKey = new Map(slots.map((slot) => [slot.match.sourceKey, slot]));
  const lineOrphans = Object.entries(edits.lines)
    .filter(([sourceKey]) => !lineKeys.has(sourceKey))
    .map(([sourceKey, { baseline, overrides, isRemoved }]): OrphanedEdit => {
      const description = overrides.description ?? baseline.description;
      const message = `You ${isRemoved ? 'removed' : 'edited'} “${description}”, which this job no longer needs.`;
      return { kind: 'line', sourceKey, message };
    });
  const swapOrphans = Object.entries(edits.swaps)
    .filter(([sourceKey]) => !slotsByKey.get(sourceKey)?.match.isSwapped)
    .map(([sourceKey, sku]): OrphanedEdit => {
      const slot = slotsByKey.get(sourceKey);
      const message = slot
        ? `You chose ${sku} for ${slot.name}, but it has left the price list or no longer suits the unit. The automatic match is priced instead.`
        : `You chose ${sku} for a unit that this job no longer needs.`;
      return { kind: 'swap', sourceKey, message };
    });
  return [...lineOrphans, ...swapOrphans];
}
