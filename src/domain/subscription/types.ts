export type PlanId = 'monthly' | 'annual';

export interface StoreSubscription {
  state: 'trial' | 'active' | 'expired';
  plan?: PlanId;
  /** Epoch milliseconds. */
  expiresAt?: number;
}

export interface Plan {
  id: PlanId;
  /** Formatted by the store: "£19.99". */
  localizedPrice: string;
  priceMinor: number;
  currency: string;
}

export type PurchaseOutcome =
  { kind: 'purchased'; subscription: StoreSubscription } | { kind: 'cancelled' } | { kind: 'pending' };
