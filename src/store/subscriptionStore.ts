import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/database';
import { loadSubscription, loadTrial, saveSubscription, saveTrial } from '../database/subscriptionRepository';
import { UserFacingError } from '../domain/errors';
import { getAccess } from '../domain/subscription/access';
import { advanceTrial, startTrial } from '../domain/subscription/trial';
import type { Access, Plan, PlanId, PurchaseOutcome, StoreSubscription } from '../domain/subscription/types';
import { BillingError, type BillingFailure } from '../services/billing';
import type { Services } from '../services/services';
import { applyTimeout } from '../services/timeout';

/** Purchases and restores have no timeout, because they wait for the installer in the store's own sheet. */
const PLAN_LIST_TIMEOUT_MS = 20_000;

const failureMessages: Record<BillingFailure, string> = {
  not_connected:
    'This build of Lineset is not connected to an app store, so nothing can be bought or restored.',
  unreachable: 'The store cannot be reached. Check your signal, then try again.',
  refused: 'The store refused the request. Check your store account and payment method, then try again.',
};

/** `listPlans`, `purchase` and `restore` reject with a `UserFacingError` and keep the last known state. */
export interface SubscriptionState {
  access: Access;
  isReadOnly: boolean;
  /** Reads the clock and asks the store. It never rejects. */
  refresh: () => Promise<void>;
  listPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseOutcome['kind']>;
  /** Resolves to whether the store account has an active subscription. */
  restore: () => Promise<boolean>;
}

export type SubscriptionStore = StoreApi<SubscriptionState>;

interface Dependencies {
  services: Pick<Services, 'billing' | 'clock'>;
  database: Database;
}

function throwBillingFailure(cause: unknown): never {
  const reason = cause instanceof BillingError ? cause.reason : 'unreachable';
  throw new UserFacingError(failureMessages[reason], { cause });
}

/** Resolves with the last known state and asks the store in the background. */
export async function createSubscriptionStore({
  services,
  database,
}: Dependencies): Promise<SubscriptionStore> {
  const { billing, clock } = services;
  let trial = (await loadTrial(database)) ?? startTrial(clock.getTime());
  let subscription: StoreSubscription = (await loadSubscription(database)) ?? { state: 'trial' };
  let transactionCount = 0;

  function deriveState(): Pick<SubscriptionState, 'access' | 'isReadOnly'> {
    const access = getAccess(trial, subscription);
    return { access, isReadOnly: access.state === 'expired' };
  }

  // A failed write must not block start-up or a purchase. Every refresh writes both values again.
  async function updateTrial(): Promise<void> {
    trial = advanceTrial(trial, clock.getTime());
    store.setState(deriveState());
    await Promise.allSettled([saveTrial(database, trial)]);
  }

  async function updateSubscription(latest: StoreSubscription): Promise<void> {
    subscription = latest;
    store.setState(deriveState());
    await Promise.allSettled([saveSubscription(database, subscription)]);
  }

  async function fetchSubscription(): Promise<void> {
    const requestTransactionCount = transactionCount;
    const latest = await billing.getSubscription().catch(() => null);
    // A slow answer must not undo a purchase or restore that ended after it was requested.
    if (latest && requestTransactionCount === transactionCount) await updateSubscription(latest);
  }

  const store = createStore<SubscriptionState>(() => ({
    ...deriveState(),

    async refresh() {
      await updateTrial();
      await fetchSubscription();
    },

    listPlans: () => applyTimeout(billing.listPlans(), PLAN_LIST_TIMEOUT_MS).catch(throwBillingFailure),

    async purchase(planId) {
      const outcome = await billing.purchase(planId).catch(throwBillingFailure);
      if (outcome.kind === 'purchased') {
        transactionCount += 1;
        await updateSubscription(outcome.subscription);
      }
      return outcome.kind;
    },

    async restore() {
      const restored = await billing.restore().catch(throwBillingFailure);
      transactionCount += 1;
      await updateSubscription(restored);
      return restored.state === 'active';
    },
  }));

  await updateTrial();
  void fetchSubscription();
  return store;
}
