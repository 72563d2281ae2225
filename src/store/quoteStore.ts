import { getPriceBookId } from '../domain/prices/priceBook';
import { createVariant } from '../domain/quote/createVariant';
import type { PriceCatalog } from '../domain/quote/priceCatalog';
import { getExtraPrices, updateVariantPrices, type CurrentPrices } from '../domain/quote/updatePrices';
import { addVariant, listQuotedBrands, updateVariant } from '../domain/quote/variants';
import { findById } from '../domain/collections';
import type { CoreDependencies } from './createStores';
import type { PriceStore } from './priceStore';

/** The quote operations that need the price list. Other edits are domain functions passed to `editVisit`. */
export interface QuoteStore {
  loadCurrentCatalog: (brand: string) => Promise<PriceCatalog>;
  loadCurrentPrices: (visitId: string, brand: string) => Promise<CurrentPrices>;
  /** Prices an open visit in each of `brands`, and remembers its brands for the next quote. */
  addVariants: (visitId: string, brands: string[]) => Promise<void>;
  /** Resolves to whether the change was saved. */
  updatePrices: (visitId: string, variantId: string, currentPrices: CurrentPrices) => Promise<boolean>;
  /** Updates a variant if the links saved since `previousLinksRevision` are all that is new to it. */
  applyNewLinks: (
    visitId: string,
    variantId: string,
    previousLinksRevision: number,
  ) => Promise<'unchanged' | 'applied' | 'needs_preview'>;
}

export function createQuoteStore(dependencies: CoreDependencies & { prices: PriceStore }): QuoteStore {
  const { services, writes, company, catalogs, visits, prices } = dependencies;
  const { getVisit, editVisit } = visits.getState();

  async function loadCurrentCatalog(brand: string): Promise<PriceCatalog> {
    return catalogs.getState().addCatalog(await prices.getState().getCurrentBook(brand));
  }

  async function loadCurrentPrices(visitId: string, brand: string): Promise<CurrentPrices> {
    const { extras } = getVisit(visitId).materialEdits;
    const items = await prices.getState().findItems(extras.flatMap((extra) => extra.sku ?? []));
    return { catalog: await loadCurrentCatalog(brand), extraPrices: getExtraPrices(extras, items) };
  }

  function updatePrices(visitId: string, variantId: string, currentPrices: CurrentPrices): Promise<boolean> {
    return editVisit(visitId, (visit) =>
      updateVariant(visit, variantId, (variant) => updateVariantPrices(visit, variant, currentPrices)),
    );
  }

  return {
    loadCurrentCatalog,
    loadCurrentPrices,
    updatePrices,

    addVariants: (visitId, brands) =>
      writes.getState().runEdit(async () => {
        const brandPrices = await Promise.all(brands.map((brand) => loadCurrentPrices(visitId, brand)));
        await editVisit(visitId, (visit) =>
          brandPrices
            .map(({ catalog, extraPrices }) =>
              createVariant(services.createId(), visit, catalog, extraPrices),
            )
            .reduce(addVariant, visit),
        );
        await company.getState().updatePreferences({ brands: listQuotedBrands(getVisit(visitId)) });
      }),

    async applyNewLinks(visitId, variantId, previousLinksRevision) {
      const { summary: list } = prices.getState();
      const variant = findById(getVisit(visitId).variants, variantId);
      if (!list || !variant || list.linksRevision === previousLinksRevision) return 'unchanged';

      const previousList = { id: list.id, linksRevision: previousLinksRevision };
      const previousBookId = getPriceBookId(previousList, company.getState().company, variant.brand);
      if (previousBookId !== variant.priceBookId) return 'needs_preview';

      await updatePrices(visitId, variantId, await loadCurrentPrices(visitId, variant.brand));
      return 'applied';
    },
  };
}
