import type { PricingSettings } from '../company/types';
import { normalizeBrand } from '../text';
import { applyLinks } from './applyLinks';
import type { PriceBook, PriceItem, PriceLinks, PriceListSummary } from './types';

type PriceListIdentity = Pick<PriceListSummary, 'id' | 'linksRevision'>;

export interface PriceBookInput {
  list: PriceListIdentity & Pick<PriceListSummary, 'version' | 'brands' | 'markupRules'>;
  /** At least the rows that `isCalculatedItem` accepts for `brand`, and the rows that `links` name. */
  items: readonly PriceItem[];
  links: PriceLinks;
  settings: PricingSettings;
  brand: string;
}

/** Drops the other fields of a wider object, such as a company profile. */
function pickPricingSettings(settings: PricingSettings): PricingSettings {
  const { currency, taxName, taxRateMilliPercent, depositMilliPercent, defaultMarkupMilliPercent } = settings;
  return { currency, taxName, taxRateMilliPercent, depositMilliPercent, defaultMarkupMilliPercent };
}

/** Equal IDs mean equal books, so comparing IDs tells whether a variant's prices are current. */
export function getPriceBookId(list: PriceListIdentity, settings: PricingSettings, brand: string): string {
  const settingValues = Object.values(pickPricingSettings(settings)) as (string | number)[];
  return JSON.stringify([list.id, list.linksRevision, ...settingValues, normalizeBrand(brand)]);
}

export function buildPriceBook({ list, items, links, settings, brand }: PriceBookInput): PriceBook {
  const brandKey = normalizeBrand(brand);
  const listBrand = list.brands.find((candidate) => normalizeBrand(candidate) === brandKey);
  return {
    id: getPriceBookId(list, settings, brand),
    brand: listBrand ?? brand.trim(),
    priceListVersion: list.version,
    settings: pickPricingSettings(settings),
    markupRules: list.markupRules,
    items: applyLinks(items, links, list.brands).filter(
      (item) => item.brand === undefined || normalizeBrand(item.brand) === brandKey,
    ),
  };
}
