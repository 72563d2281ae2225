import type { Plan, PlanId, PurchaseOutcome, StoreSubscription } from '../domain/subscription/types';

export type BillingFailure = 'not_connected' | 'unreachable' | 'refused';

export class BillingError extends Error {
  constructor(readonly reason: BillingFailure) {
    super(`Billing request failed: reason=${reason}`);
  }
}

/** The app store. Every method rejects with a `BillingError` on failure. */
export interface Billing {
  getSubscription(): Promise<StoreSubscription>;
  listPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<StoreSubscription>;
}
