import { emptyMaterialEdits } from '../../src/domain/materials/types';
import { MILLI } from '../../src/domain/numbers';
import { createVariant } from '../../src/domain/quote/createVariant';
import { indexPriceBook } from '../../src/domain/quote/priceCatalog';
import type { CheckCode, QuoteTotals, QuoteVariant } from '../../src/domain/quote/types';
import type { SurveyCase } from '../fixtures/readSurveyCase';
import { buildBookFromCsv } from './buildBookFromCsv';

/** A variant in the shape of `*.expected.json`. */
export interface VariantSummary extends Omit<QuoteTotals, 'discountMinor'> {
  brand: string;
  isComplete: boolean;
  checkCodes: CheckCode[];
  lines: { sku: string | null; quantity: number; unitPriceMinor: number; totalMinor: number }[];
}

function summarizeVariant({ brand, result }: QuoteVariant): VariantSummary {
  const { discountMinor, ...totals } = result.totals;
  return {
    brand,
    isComplete: result.isComplete,
    checkCodes: [...new Set(result.failedChecks.map((check) => check.code))].sort(),
    lines: result.lines
      .filter((line) => line.pricing === 'priced')
      .map(({ sku, quantityMilli, unitPriceMinor, totalMinor }) => ({
        sku,
        quantity: quantityMilli / MILLI,
        unitPriceMinor,
        totalMinor,
      })),
    ...totals,
  };
}

export function priceSurveyCase(
  { survey, settings, brands }: SurveyCase,
  csvBytes: Uint8Array,
): VariantSummary[] {
  return brands.map((brand) => {
    const catalog = indexPriceBook(buildBookFromCsv(csvBytes, brand, settings));
    return summarizeVariant(createVariant(brand, { ...survey, materialEdits: emptyMaterialEdits }, catalog));
  });
}
