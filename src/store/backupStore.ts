import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreDependencies } from './createStores';

export interface BackupState {
  isReady: boolean;
}

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore(dependencies: CoreDependencies): Promise<BackupStore> {
  return Promise.resolve(createStore<BackupState>(() => ({ isReady: Boolean(dependencies) })));
}
