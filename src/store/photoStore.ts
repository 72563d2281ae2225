import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreDependencies } from './createStores';

export interface PhotoState {
  isReady: boolean;
}

export type PhotoStore = StoreApi<PhotoState>;

export function createPhotoStore(dependencies: CoreDependencies): Promise<PhotoStore> {
  return Promise.resolve(createStore<PhotoState>(() => ({ isReady: Boolean(dependencies) })));
}
