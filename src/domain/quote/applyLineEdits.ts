import { calculateLineTotal } from './totals';
import type { CustomLine, LineEdit, LineValues, QuoteLine, VariantEdits } from './types';

export function getCustomSourceKey(customLineId: string): string {
  return `custom:${customLineId}`;
}

/** The values of `line` without the installer's edit. */
export function getCalculatedValues(line: QuoteLine): LineValues {
  const { sku, description, unit, quantityMilli, unitPriceMinor } = line.calculated ?? line;
  return { sku, description, unit, quantityMilli, unitPriceMinor };
}

/** Whether a calculated value that `edit` replaces or forgoes has moved since the edit was made. */
export function hasEditMoved({ baseline, overrides, isRemoved }: LineEdit, calculated: LineValues): boolean {
  const isForgone = isRemoved || overrides.unitPriceMinor === 0;
  const replacesQuantity = isForgone || overrides.quantityMilli !== undefined;
  const replacesPrice = isForgone || overrides.unitPriceMinor !== undefined;
  return (
    baseline.sku !== calculated.sku ||
    (replacesQuantity && baseline.quantityMilli !== calculated.quantityMilli) ||
    (replacesPrice && baseline.unitPriceMinor !== calculated.unitPriceMinor)
  );
}

function getTypedPricing(unitPriceMinor: number): QuoteLine['pricing'] {
  return unitPriceMinor === 0 ? 'not_charged' : 'priced';
}

function applyEdit(line: QuoteLine, { overrides }: LineEdit): QuoteLine {
  const edited = { ...line, ...overrides, calculated: getCalculatedValues(line) };
  const pricing =
    overrides.unitPriceMinor === undefined ? line.pricing : getTypedPricing(overrides.unitPriceMinor);
  // A unit that the installer prices is described by its requirement, not as "No matching unit".
  const requirement =
    line.pricing === 'unmatched' && pricing !== 'unmatched' ? line.equipment?.requirement : undefined;
  const description = overrides.description ?? requirement ?? line.description;
  return { ...edited, description, pricing, totalMinor: calculateLineTotal(edited) };
}

function createCustomLine({ id, ...values }: CustomLine): QuoteLine {
  return {
    ...values,
    sourceKey: getCustomSourceKey(id),
    kind: 'custom',
    totalMinor: calculateLineTotal(values),
    pricing: getTypedPricing(values.unitPriceMinor),
    equipment: null,
    location: '',
    markup: null,
    workings: [],
    priceTarget: null,
    calculated: null,
  };
}

export function applyLineEdits(
  calculatedLines: readonly QuoteLine[],
  edits: VariantEdits,
): { lines: QuoteLine[]; removedLines: QuoteLine[] } {
  const lines: QuoteLine[] = [];
  const removedLines: QuoteLine[] = [];
  for (const line of calculatedLines) {
    const edit = edits.lines[line.sourceKey];
    (edit?.isRemoved ? removedLines : lines).push(edit ? applyEdit(line, edit) : line);
  }
  return { lines: [...lines, ...edits.customLines.map(createCustomLine)], removedLines };
}
