import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError, UserFacingError } from '../domain/errors';
import type { FeedbackStore } from './feedbackStore';
import type { SubscriptionStore } from './subscriptionStore';

export class ReadOnlyError extends UserFacingError {
  constructor() {
    super('Subscribe to create and edit. You can still view and share everything.');
  }
}

type Persist = () => Promise<void>;

export interface WriteState {
  /** The writes that failed, by key. Their values are still in memory. */
  failures: ReadonlyMap<string, { message: string; persist: Persist }>;
  /** Runs a change whose caller shows progress and failure. Rejects with `ReadOnlyError` when read-only. */
  runEdit: <T>(task: () => Promise<T>) => Promise<T>;
  /** Calls `apply` at once, unless the app is read-only, and then `save`. Resolves to whether it was saved. */
  applyEdit: (key: string, apply: () => void, persist: Persist) => Promise<boolean>;
  /** Runs `persist`, which writes the latest value for `key`, and keeps it for a retry if it fails. */
  save: (key: string, persist: Persist) => Promise<boolean>;
  retryFailures: () => Promise<void>;
}

export type WriteStore = StoreApi<WriteState>;

/** The gate that every change to the installer's data passes through. */
export function createWriteStore(subscription: SubscriptionStore, feedback: FeedbackStore): WriteStore {
  return createStore<WriteState>((set, get) => ({
    failures: new Map(),

    async runEdit(task) {
      if (subscription.getState().isReadOnly) throw new ReadOnlyError();
      return task();
    },

    async applyEdit(key, apply, persist) {
      if (subscription.getState().isReadOnly) {
        feedback.getState().showToast({ message: new ReadOnlyError().message });
        return false;
      }
      apply();
      return get().save(key, persist);
    },

    async save(key, persist) {
      try {
        await persist();
      } catch (error) {
        set({ failures: new Map(get().failures).set(key, { message: describeError(error), persist }) });
        return false;
      }
      const failures = new Map(get().failures);
      if (failures.delete(key)) set({ failures });
      return true;
    },

    async retryFailures() {
      for (const [key, { persist }] of get().failures) await get().save(key, persist);
    },
  }));
}
