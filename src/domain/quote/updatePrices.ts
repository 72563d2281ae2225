import { calculateVariant, prepareQuoteBasis, type QuotedSurvey } from './calculateVariant';
import { compareSnapshots, snapshotCalculatedLines, type LineChange } from './lineChanges';
import type { PriceCatalog } from './priceCatalog';
import type { QuoteVariant, VariantEdits } from './types';

/** A brand's current prices. */
export interface CurrentPrices {
  catalog: PriceCatalog;
  extraPrices: VariantEdits['extraPrices'];
}

export interface PriceUpdatePreview {
  updatedVariant: QuoteVariant;
  lineChanges: LineChange[];
  differenceMinor: number;
}

/** Moves `variant` to the current prices and settings. Its edits, and the settings changed on it, are kept. */
export function updateVariantPrices(
  survey: QuotedSurvey,
  variant: QuoteVariant,
  { catalog, extraPrices }: CurrentPrices,
): QuoteVariant {
  const { currency, taxName, taxRateMilliPercent, depositMilliPercent } = catalog.book.settings;
  const updated = {
    ...variant,
    priceBookId: catalog.book.id,
    currency,
    taxName,
    taxRateMilliPercent,
    depositMilliPercent,
    ...variant.edits.settings,
    edits: { ...variant.edits, extraPrices: { ...variant.edits.extraPrices, ...extraPrices } },
  };
  return { ...updated, result: calculateVariant(prepareQuoteBasis(survey), updated, catalog) };
}

export function previewPriceUpdate(
  survey: QuotedSurvey,
  variant: QuoteVariant,
  prices: CurrentPrices,
): PriceUpdatePreview {
  const updatedVariant = updateVariantPrices(survey, variant, prices);
  const { result } = updatedVariant;
  return {
    updatedVariant,
    lineChanges: compareSnapshots(snapshotCalculatedLines(variant.result), snapshotCalculatedLines(result)),
    differenceMinor: result.totals.totalMinor - variant.result.totals.totalMinor,
  };
}
