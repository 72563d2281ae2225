import { getCalculatedValues } from './applyLineEdits';
import type { LineValues, QuoteVariant, VariantResult } from './types';

/** `previous` is `null` for a new line, and `current` for one that has gone. */
export interface LineChange {
  sourceKey: string;
  previous: LineValues | null;
  current: LineValues | null;
}

type LineSnapshot = Record<string, LineValues>;

/** The calculated values by `sourceKey`, removed lines included. */
export function snapshotCalculatedLines({ lines, removedLines }: VariantResult): LineSnapshot {
  const calculatedLines = [...lines, ...removedLines].filter((line) => line.kind !== 'custom');
  return Object.fromEntries(calculatedLines.map((line) => [line.sourceKey, getCalculatedValues(line)]));
}

export function compareSnapshots(previousLines: LineSnapshot, currentLines: LineSnapshot): LineChange[] {
  return Object.keys({ ...currentLines, ...previousLines })
    .map((sourceKey) => ({
      sourceKey,
      previous: previousLines[sourceKey] ?? null,
      current: currentLines[sourceKey] ?? null,
    }))
    .filter(
      ({ previous, current }) =>
        previous?.sku !== current?.sku ||
        previous?.quantityMilli !== current?.quantityMilli ||
        previous?.unitPriceMinor !== current?.unitPriceMinor,
    );
}

/** What recalculation has changed since the installer last dismissed the highlights. */
export function listLineChanges(variant: QuoteVariant): LineChange[] {
  return compareSnapshots(variant.reviewedLines, snapshotCalculatedLines(variant.result));
}

export function dismissLineChanges(variant: QuoteVariant): QuoteVariant {
  return { ...variant, reviewedLines: snapshotCalculatedLines(variant.result) };
}
