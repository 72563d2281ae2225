import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreDependencies } from './createStores';

export interface DocumentState {
  isReady: boolean;
}

export type DocumentStore = StoreApi<DocumentState>;

export function createDocumentStore(dependencies: CoreDependencies): Promise<DocumentStore> {
  return Promise.resolve(createStore<DocumentState>(() => ({ isReady: Boolean(dependencies) })));
}
