import { getPriceBookId } from '../../domain/prices/priceBook';
import type { PriceListSummary } from '../../domain/prices/types';
import type { QuoteVariant } from '../../domain/quote/types';
import { updateVariant } from '../../domain/quote/variants';
import { findById } from '../../domain/collections';
import { useCompany } from '../../store/context';
import { useEditVisit, useVisit } from '../../store/useVisit';
import { usePrices } from '../prices/usePrices';

export type VariantEdit = (variant: QuoteVariant) => QuoteVariant;

export function useVariant(variantId: string): QuoteVariant | undefined {
  return useVisit((visit) => findById(visit.variants, variantId));
}

export function useEditVariant(variantId: string): (edit: VariantEdit) => void {
  const editVisit = useEditVisit();
  return (edit) => editVisit((visit) => updateVariant(visit, variantId, edit));
}

export function usePriceList(): PriceListSummary | null {
  return usePrices((state) => state.summary);
}

/** Whether the price list, its links or the pricing settings have changed since `variant` was priced. */
export function useHasNewerPrices(variant: QuoteVariant): boolean {
  const list = usePriceList();
  const company = useCompany((state) => state.company);
  return list !== null && getPriceBookId(list, company, variant.brand) !== variant.priceBookId;
}
