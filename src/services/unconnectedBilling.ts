import { BillingError, type Billing } from './billing';

/** The production `Billing` until a store is connected (see docs/release.md). It never grants access. */
export function createUnconnectedBilling(): Billing {
  const rejectRequest = (): Promise<never> => Promise.reject(new BillingError('not_connected'));
  return {
    getSubscription: rejectRequest,
    listPlans: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
  };
}
