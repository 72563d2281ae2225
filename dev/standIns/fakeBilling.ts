import { addMonths } from 'date-fns/addMonths';
import type { Plan, PlanId, PurchaseOutcome, StoreSubscription } from '../../src/domain/subscription/types';
import { BillingError, type Billing } from '../../src/services/billing';

/** `restorable`: the account has a purchase from another phone, which only `restore()` reveals. */
export const fakeAccountStates = ['trial', 'active', 'expired', 'restorable'] as const;
export const fakeConnections = ['normal', 'slow', 'unreachable', 'refusing'] as const;
export const fakePurchaseOutcomes = ['purchased', 'cancelled', 'pending'] as const;

export interface FakeBillingSettings {
  account: (typeof fakeAccountStates)[number];
  plan: PlanId;
  connection: (typeof fakeConnections)[number];
  purchaseOutcome: (typeof fakePurchaseOutcomes)[number];
}

export const defaultFakeBillingSettings: FakeBillingSettings = {
  account: 'trial',
  plan: 'annual',
  connection: 'normal',
  purchaseOutcome: 'purchased',
};

export interface FakeBilling extends Billing {
  getSettings(): FakeBillingSettings;
  configure(changes: Partial<FakeBillingSettings>): void;
}

export interface FakeBillingOptions {
  settings?: Partial<FakeBillingSettings>;
  /** Called after every change, including a purchase, so that the caller can persist the settings. */
  onChange?: (settings: FakeBillingSettings) => void;
  getTime?: () => number;
  slowDelayMs?: number;
}

const plans: Plan[] = [
  { id: 'annual', localizedPrice: '£199.00', priceMinor: 19900, currency: 'GBP' },
  { id: 'monthly', localizedPrice: '£19.99', priceMinor: 1999, currency: 'GBP' },
];

const monthCounts: Record<PlanId, number> = { monthly: 1, annual: 12 };

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const { onChange, getTime = Date.now, slowDelayMs = 4000 } = options;
  let settings = { ...defaultFakeBillingSettings, ...options.settings };

  function configure(changes: Partial<FakeBillingSettings>): void {
    settings = { ...settings, ...changes };
    onChange?.(settings);
  }

  async function simulateRequest(): Promise<void> {
    if (settings.connection === 'slow') await new Promise((resolve) => setTimeout(resolve, slowDelayMs));
    if (settings.connection === 'unreachable') throw new BillingError('unreachable');
    if (settings.connection === 'refusing') throw new BillingError('refused');
  }

  function buildSubscription(): StoreSubscription {
    const { account, plan } = settings;
    if (account === 'active') {
      return { state: 'active', plan, expiresAt: addMonths(getTime(), monthCounts[plan]).getTime() };
    }
    return { state: account === 'expired' ? 'expired' : 'trial' };
  }

  return {
    configure,
    getSettings: () => settings,
    async getSubscription() {
      await simulateRequest();
      return buildSubscription();
    },
    async listPlans() {
      await simulateRequest();
      return plans;
    },
    async purchase(plan): Promise<PurchaseOutcome> {
      await simulateRequest();
      if (settings.purchaseOutcome !== 'purchased') return { kind: settings.purchaseOutcome };
      configure({ account: 'active', plan });
      return { kind: 'purchased', subscription: buildSubscription() };
    },
    async restore() {
      await simulateRequest();
      if (settings.account === 'restorable') configure({ account: 'active' });
      return buildSubscription();
    },
  };
}
