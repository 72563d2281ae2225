import { formatMoney, formatPercent } from '../../domain/format';
import type { PriceItem } from '../../domain/prices/types';
import { calculateSellingPrice } from '../../domain/quote/priceLines';
import { useCompany } from '../../store/context';
import { usePrices } from './usePrices';

export interface ItemPricing {
  cost: string;
  markup: string;
  sellingPrice: string;
}

/** Formats a row's figures with the current mark-up rules and company settings. */
export function useItemPricing(): (item: PriceItem) => ItemPricing {
  const markupRules = usePrices((state) => state.summary?.markupRules);
  const { currency, defaultMarkupMilliPercent } = useCompany((state) => state.company);
  return (item) => {
    const { markup, unitPriceMinor } = calculateSellingPrice(
      item,
      markupRules ?? {},
      defaultMarkupMilliPercent,
    );
    return {
      cost: formatMoney(item.costMinor, currency),
      markup: formatPercent(markup.milliPercent),
      sellingPrice: formatMoney(unitPriceMinor, currency),
    };
  };
}
