import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreDependencies } from './createStores';

export interface PriceState {
  isReady: boolean;
}

export type PriceStore = StoreApi<PriceState>;

export function createPriceStore(dependencies: CoreDependencies): Promise<PriceStore> {
  return Promise.resolve(createStore<PriceState>(() => ({ isReady: Boolean(dependencies) })));
}
