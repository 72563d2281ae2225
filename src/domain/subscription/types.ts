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

/** Instants are epoch milliseconds. */
export interface Trial {
  startedAt: number;
  /** Time since `startedAt`. It never decreases, whatever the device clock reads. */
  elapsedMs: number;
  /** The device clock's latest reading. */
  lastClockTime: number;
}

/** What the installer may do now. */
export type Access =
  | { state: 'trial'; daysLeft: number }
  | { state: 'active'; plan?: PlanId; expiresAt?: number }
  | { state: 'expired'; endedPeriod: 'trial' | 'subscription' };
