import { removeById, restoreById, updateById } from '../collections';
import { normalizeBrand } from '../text';
import type { Visit } from '../visit/types';
import type { Discount, QuoteVariant, VariantSettings } from './types';

export function includesBrand(brands: readonly string[], brand: string): boolean {
  return brands.some((candidate) => normalizeBrand(candidate) === normalizeBrand(brand));
}

export function listQuotedBrands(visit: Pick<Visit, 'variants'>): string[] {
  return visit.variants.map((variant) => variant.brand);
}

/** A visit has one variant per brand, so this ignores a second. */
export function addVariant(visit: Visit, variant: QuoteVariant): Visit {
  if (includesBrand(listQuotedBrands(visit), variant.brand)) return visit;
  return { ...visit, variants: [...visit.variants, variant] };
}

export function updateVariant(
  visit: Visit,
  variantId: string,
  update: (variant: QuoteVariant) => QuoteVariant,
): Visit {
  return { ...visit, variants: updateById(visit.variants, variantId, update) };
}

export function removeVariant(visit: Visit, variantId: string): Visit {
  return { ...visit, variants: removeById(visit.variants, variantId) };
}

/** Marks `variantId` as the only offered variant. `null` withdraws the offer. */
export function offerVariant(visit: Visit, variantId: string | null): Visit {
  const variants = visit.variants.map((variant) => {
    const isOffered = variant.id === variantId;
    return variant.isOffered === isOffered ? variant : { ...variant, isOffered };
  });
  return { ...visit, variants };
}

/** Reverses `removeVariant`. A variant that was offered or added for the same brand since then wins. */
export function restoreVariant(
  visit: Visit,
  previousVariants: readonly QuoteVariant[],
  variant: QuoteVariant,
): Visit {
  if (includesBrand(listQuotedBrands(visit), variant.brand)) return visit;
  const restoredVisit = { ...visit, variants: restoreById(visit.variants, previousVariants, variant.id) };
  const offeredVariant = visit.variants.find(({ isOffered }) => isOffered);
  return offeredVariant ? offerVariant(restoredVisit, offeredVariant.id) : restoredVisit;
}

/** Records `changes` as the installer's own, so that a price update keeps them. */
export function setVariantSettings(variant: QuoteVariant, changes: Partial<VariantSettings>): QuoteVariant {
  const settings = { ...variant.edits.settings, ...changes };
  return { ...variant, ...changes, edits: { ...variant.edits, settings } };
}

export function setDiscount(variant: QuoteVariant, discount: Discount | null): QuoteVariant {
  return { ...variant, discount };
}

/** The price list's only brand, or else the remembered brands that it still has, in remembered order. */
export function suggestBrands(listBrands: readonly string[], rememberedBrands: readonly string[]): string[] {
  if (listBrands.length === 1) return [...listBrands];
  return rememberedBrands.flatMap((remembered) =>
    listBrands.filter((brand) => includesBrand([remembered], brand)),
  );
}
