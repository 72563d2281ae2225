import { formatPercent } from '../format';
import type { ExtraMaterial } from '../materials/types';
import type { PriceItem } from '../prices/types';
import { calculateVariant, prepareQuoteBasis, type QuotedSurvey } from './calculateVariant';
import { compareSnapshots, snapshotCalculatedLines, type LineChange } from './lineChanges';
import type { PriceCatalog } from './priceCatalog';
import type { QuoteVariant, VariantEdits } from './types';

/** A brand's current prices. */
export interface CurrentPrices {
  catalog: PriceCatalog;
  extraPrices: VariantEdits['extraPrices'];
}

export interface SettingChange {
  label: string;
  previous: string;
  current: string;
}

export interface PriceUpdatePreview {
  updatedVariant: QuoteVariant;
  lineChanges: LineChange[];
  settingChanges: SettingChange[];
  previousTotalMinor: number;
  differenceMinor: number;
}

/** The prices that `items` give the extra materials that came from the price list. */
export function getExtraPrices(
  extras: readonly ExtraMaterial[],
  items: readonly PriceItem[],
): CurrentPrices['extraPrices'] {
  const itemsBySku = new Map<string | null, PriceItem>(items.map((item) => [item.sku, item]));
  return Object.fromEntries(
    extras.flatMap(({ id, sku }) => {
      const item = itemsBySku.get(sku);
      return item
        ? [[id, { costMinor: item.costMinor, markupMilliPercent: item.markupMilliPercent ?? null }]]
        : [];
    }),
  );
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

const settingFormats: [string, (variant: QuoteVariant) => string][] = [
  ['Currency', (variant) => variant.currency],
  ['Tax', (variant) => `${formatPercent(variant.taxRateMilliPercent)} ${variant.taxName}`],
  ['Deposit', (variant) => formatPercent(variant.depositMilliPercent)],
];

function listSettingChanges(previous: QuoteVariant, current: QuoteVariant): SettingChange[] {
  return settingFormats
    .map(([label, format]) => ({ label, previous: format(previous), current: format(current) }))
    .filter((change) => change.previous !== change.current);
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
    settingChanges: listSettingChanges(variant, updatedVariant),
    previousTotalMinor: variant.result.totals.totalMinor,
    differenceMinor: result.totals.totalMinor - variant.result.totals.totalMinor,
  };
}
