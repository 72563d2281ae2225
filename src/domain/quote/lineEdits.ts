import { omitKey, removeById, upsertById } from '../collections';
import { getCalculatedValues, getCustomSourceKey, hasEditMoved } from './applyLineEdits';
import { UNMATCHED_DESCRIPTION } from './systemLines';
import type {
  CustomLine,
  LineEdit,
  LineOverrides,
  OrphanedEdit,
  QuoteLine,
  QuoteVariant,
  VariantEdits,
} from './types';

/** `unitPriceMinor` is `null` to leave a line that has no price row without a price. */
export interface LineInput {
  description: string;
  quantityMilli: number;
  unitPriceMinor: number | null;
}

function setEdits(variant: QuoteVariant, changes: Partial<VariantEdits>): QuoteVariant {
  return { ...variant, edits: { ...variant.edits, ...changes } };
}

export function findLine({ result }: QuoteVariant, sourceKey: string): QuoteLine | undefined {
  return [...result.lines, ...result.removedLines].find((line) => line.sourceKey === sourceKey);
}

export function findCustomLine(variant: QuoteVariant, sourceKey: string): CustomLine | undefined {
  return variant.edits.customLines.find(({ id }) => getCustomSourceKey(id) === sourceKey);
}

export function hasNoPrice({ pricing }: QuoteLine): boolean {
  return pricing === 'unmatched' || pricing === 'unpriced';
}

export function isSwapped({ edits }: QuoteVariant, line: QuoteLine): boolean {
  return edits.swaps[line.sourceKey] === line.sku;
}

/** Whether the calculated values have moved since the installer edited `line`. */
export function needsReview({ edits }: QuoteVariant, line: QuoteLine): boolean {
  const edit = edits.lines[line.sourceKey];
  return edit !== undefined && hasEditMoved(edit, getCalculatedValues(line));
}

export function resetLine(variant: QuoteVariant, sourceKey: string): QuoteVariant {
  return setEdits(variant, { lines: omitKey(variant.edits.lines, sourceKey) });
}

/** An unmatched unit goes by its requirement: "Wall unit, 12.5 kW". */
function getEditableDescription(description: string, { equipment }: QuoteLine): string {
  return equipment && description === UNMATCHED_DESCRIPTION ? equipment.requirement : description;
}

/** Any change also accepts the line's current calculated values as the edit's baseline. */
function changeLineEdit(variant: QuoteVariant, line: QuoteLine, changes: Partial<LineEdit>): QuoteVariant {
  const calculated = getCalculatedValues(line);
  const edit: LineEdit = {
    overrides: {},
    isRemoved: false,
    ...variant.edits.lines[line.sourceKey],
    ...changes,
    baseline: { ...calculated, description: getEditableDescription(calculated.description, line) },
  };
  const isEmpty = !edit.isRemoved && Object.keys(edit.overrides).length === 0;
  if (isEmpty) return resetLine(variant, line.sourceKey);
  return setEdits(variant, { lines: { ...variant.edits.lines, [line.sourceKey]: edit } });
}

/** The values that an editor starts from. */
export function getLineInput(line: QuoteLine): LineInput {
  return {
    description: getEditableDescription(line.description, line),
    quantityMilli: line.quantityMilli,
    unitPriceMinor: hasNoPrice(line) ? null : line.unitPriceMinor,
  };
}

/** Stores only the values that differ from the calculated ones, so that the others keep following the survey. */
export function editLine(variant: QuoteVariant, line: QuoteLine, changes: Partial<LineInput>): QuoteVariant {
  const input = { ...getLineInput(line), ...changes };
  const calculated = getCalculatedValues(line);
  // Without a calculated price, a typed zero is a decision not to charge.
  const hasCalculatedPrice = calculated.unitPriceMinor !== 0;
  const isPriceTyped = 'unitPriceMinor' in changes || line.pricing === 'not_charged';
  const overrides: LineOverrides = {};
  if (input.description !== getEditableDescription(calculated.description, line))
    overrides.description = input.description;
  if (input.quantityMilli !== calculated.quantityMilli) overrides.quantityMilli = input.quantityMilli;
  if (
    input.unitPriceMinor !== null &&
    ((!hasCalculatedPrice && isPriceTyped) || input.unitPriceMinor !== calculated.unitPriceMinor)
  ) {
    overrides.unitPriceMinor = input.unitPriceMinor;
  }
  return changeLineEdit(variant, line, { overrides });
}

export function markNotCharged(variant: QuoteVariant, line: QuoteLine): QuoteVariant {
  const overrides = { ...variant.edits.lines[line.sourceKey]?.overrides, unitPriceMinor: 0 };
  return changeLineEdit(variant, line, { overrides });
}

/** Returns the edit of `previousLine` to the values that it shows. */
export function restoreLineEdit(variant: QuoteVariant, previousLine: QuoteLine): QuoteVariant {
  return editLine(variant, previousLine, {});
}

export function setLineRemoved(variant: QuoteVariant, line: QuoteLine, isRemoved: boolean): QuoteVariant {
  return changeLineEdit(variant, line, { isRemoved });
}

/** Keeps an edit whose calculated values have moved. */
export function confirmLineEdit(variant: QuoteVariant, line: QuoteLine): QuoteVariant {
  return changeLineEdit(variant, line, {});
}

export function saveCustomLine(variant: QuoteVariant, line: CustomLine): QuoteVariant {
  return setEdits(variant, { customLines: upsertById(variant.edits.customLines, line) });
}

export function removeCustomLine(variant: QuoteVariant, customLineId: string): QuoteVariant {
  return setEdits(variant, { customLines: removeById(variant.edits.customLines, customLineId) });
}

/** `null` returns to the automatic match. */
export function swapUnit(variant: QuoteVariant, sourceKey: string, sku: string | null): QuoteVariant {
  const swaps = omitKey(variant.edits.swaps, sourceKey);
  return setEdits(variant, { swaps: sku === null ? swaps : { ...swaps, [sourceKey]: sku } });
}

export function discardOrphanedEdit(variant: QuoteVariant, { kind, sourceKey }: OrphanedEdit): QuoteVariant {
  return kind === 'swap' ? swapUnit(variant, sourceKey, null) : resetLine(variant, sourceKey);
}

/** A removal or a swap has no line to keep. */
export function canKeepOrphanedEdit(variant: QuoteVariant, { kind, sourceKey }: OrphanedEdit): boolean {
  return kind === 'line' && variant.edits.lines[sourceKey]?.isRemoved === false;
}

/** Turns the edit into a custom line with the values that it last had. */
export function keepOrphanedEdit(
  variant: QuoteVariant,
  { sourceKey }: OrphanedEdit,
  customLineId: string,
): QuoteVariant {
  const edit = variant.edits.lines[sourceKey];
  if (!edit) return variant;
  const line = { ...edit.baseline, ...edit.overrides, id: customLineId, unitCostMinor: null };
  return saveCustomLine(resetLine(variant, sourceKey), line);
}
