import { calculateVariant, prepareQuoteBasis, type QuotedSurvey } from './calculateVariant';
import { snapshotCalculatedLines } from './lineChanges';
import type { PriceCatalog } from './priceCatalog';
import type { QuoteVariant, VariantEdits } from './types';

const emptyVariantEdits: VariantEdits = {
  swaps: {},
  lines: {},
  customLines: [],
  settings: {},
  extraPrices: {},
};

/** A calculated variant of `catalog`'s brand, with the settings that its price book was built with. */
export function createVariant(
  id: string,
  survey: QuotedSurvey,
  catalog: PriceCatalog,
  extraPrices: VariantEdits['extraPrices'] = {},
): QuoteVariant {
  const { book } = catalog;
  const { currency, taxName, taxRateMilliPercent, depositMilliPercent } = book.settings;
  const fields = {
    id,
    brand: book.brand,
    isOffered: false,
    priceBookId: book.id,
    currency,
    taxName,
    taxRateMilliPercent,
    depositMilliPercent,
    discount: null,
    edits: { ...emptyVariantEdits, extraPrices },
  };
  const result = calculateVariant(prepareQuoteBasis(survey), fields, catalog);
  return { ...fields, result, reviewedLines: snapshotCalculatedLines(result) };
}
