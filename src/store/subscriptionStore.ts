import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../database/database';
import type { Services } from '../services/services';

export interface SubscriptionState {
  isReadOnly: boolean;
}

export type SubscriptionStore = StoreApi<SubscriptionState>;

export function createSubscriptionStore(dependencies: {
  services: Services;
  database: Database;
}): Promise<SubscriptionStore> {
  return Promise.resolve(createStore<SubscriptionState>(() => ({ isReadOnly: !dependencies })));
}
