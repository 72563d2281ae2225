import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreDependencies } from './createStores';
import type { PriceStore } from './priceStore';

export interface QuoteState {
  isReady: boolean;
}

export type QuoteStore = StoreApi<QuoteState>;

export function createQuoteStore(
  dependencies: CoreDependencies & { prices: PriceStore },
): Promise<QuoteStore> {
  return Promise.resolve(createStore<QuoteState>(() => ({ isReady: Boolean(dependencies) })));
}
