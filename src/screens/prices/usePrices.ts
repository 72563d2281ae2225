import { useStore } from 'zustand';

import { useStores } from '../../store/context';
import type { PriceState } from '../../store/priceStore';

export function usePrices<T>(selector: (state: PriceState) => T): T {
  return useStore(useStores().prices, selector);
}
