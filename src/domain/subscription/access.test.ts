import { getAccess } from './access';
import { advanceTrial, startTrial } from './trial';

const newTrial = startTrial(0);
const endedTrial = advanceTrial(newTrial, 400 * 86_400_000);

test('without a purchase the trial decides', () => {
  expect(getAccess(newTrial, { state: 'trial' })).toEqual({ state: 'trial', daysLeft: 30 });
  expect(getAccess(endedTrial, { state: 'trial' })).toEqual({ state: 'expired', endedPeriod: 'trial' });
});

test('a subscription stays active past its renewal date until the store reports otherwise', () => {
  const subscription = { state: 'active', plan: 'monthly', expiresAt: 1000 } as const;
  expect(getAccess(endedTrial, subscription)).toEqual(subscription);
});

test('a lapsed subscription is expired even on a new installation', () => {
  expect(getAccess(newTrial, { state: 'expired' })).toEqual({
    state: 'expired',
    endedPeriod: 'subscription',
  });
});
