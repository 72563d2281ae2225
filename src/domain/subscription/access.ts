import { getTrialDaysLeft } from './trial';
import type { Access, StoreSubscription, Trial } from './types';

/**
 * `subscription` is the store's last answer. Only the store ends a subscription: `expiresAt` is not
 * compared with the clock, because a renewal cannot be seen without a network.
 */
export function getAccess(trial: Trial, subscription: StoreSubscription): Access {
  if (subscription.state === 'active') return { ...subscription, state: 'active' };
  if (subscription.state === 'expired') return { state: 'expired', endedPeriod: 'subscription' };
  const daysLeft = getTrialDaysLeft(trial);
  return daysLeft > 0 ? { state: 'trial', daysLeft } : { state: 'expired', endedPeriod: 'trial' };
}
