import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreDependencies } from './createStores';

export interface VisitListState {
  isReady: boolean;
}

export type VisitListStore = StoreApi<VisitListState>;

export function createVisitListStore(dependencies: CoreDependencies): Promise<VisitListStore> {
  return Promise.resolve(createStore<VisitListState>(() => ({ isReady: Boolean(dependencies) })));
}
