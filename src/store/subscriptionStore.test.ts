import { createTestServices, type TestServices } from '../../dev/testing/createTestServices';
import { openDatabase } from '../database/database';
import type { StoreSubscription } from '../domain/subscription/types';
import { createUnconnectedBilling } from '../services/unconnectedBilling';
import { createSubscriptionStore } from './subscriptionStore';

async function startStore(services: TestServices, billingOverrides = {}) {
  const database = await openDatabase(await services.openDatabase());
  const billing = { ...services.billing, ...billingOverrides };
  return createSubscriptionStore({ services: { ...services, billing }, database });
}

const waitForever = () => new Promise<never>(() => undefined);

test('the trial counts from the first launch across restarts', async () => {
  const services = createTestServices();
  await startStore(services);
  services.clock.advanceDays(7);
  expect((await startStore(services)).getState().access).toEqual({ state: 'trial', daysLeft: 23 });
});

test('an ended trial stays read-only after the clock is set back and the app restarts', async () => {
  const services = createTestServices();
  await startStore(services);
  services.clock.advanceDays(30);
  await startStore(services);
  services.clock.advanceDays(-25);
  expect((await startStore(services)).getState().isReadOnly).toBe(true);
});

test('a subscriber with no signal keeps access past the renewal date', async () => {
  const services = createTestServices();
  await (await startStore(services)).getState().purchase('monthly');
  services.billing.configure({ connection: 'unreachable' });
  services.clock.advanceDays(90);
  const store = await startStore(services);
  await store.getState().refresh();
  expect(store.getState()).toMatchObject({ isReadOnly: false, access: { state: 'active', plan: 'monthly' } });
});

test('start-up does not wait for the store', async () => {
  const store = await startStore(createTestServices(), { getSubscription: waitForever });
  expect(store.getState().access.state).toBe('trial');
});

test('the trial starts on a full disk', async () => {
  const services = createTestServices();
  await openDatabase(await services.openDatabase());
  services.configure({ isDiskFull: true });
  expect((await startStore(services)).getState().access).toEqual({ state: 'trial', daysLeft: 30 });
});

test('a slow answer from before a purchase does not undo it', async () => {
  const resolvers: ((subscription: StoreSubscription) => void)[] = [];
  const getSubscription = () => new Promise((resolve) => resolvers.push(resolve));
  const store = await startStore(createTestServices(), { getSubscription });
  await store.getState().purchase('annual');
  resolvers[0]({ state: 'expired' });
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(store.getState().access.state).toBe('active');
});

test('a pending purchase grants access only once the store confirms it', async () => {
  const services = createTestServices();
  services.billing.configure({ purchaseOutcome: 'pending' });
  const store = await startStore(services);
  await store.getState().purchase('annual');
  expect(store.getState().access.state).toBe('trial');

  services.billing.configure({ account: 'active' });
  await store.getState().refresh();
  expect(store.getState().access.state).toBe('active');
});

test('a plan request that never ends is reported as an unreachable store', async () => {
  const store = await startStore(createTestServices(), { listPlans: waitForever });
  jest.useFakeTimers();
  const plans = store.getState().listPlans();
  jest.runAllTimers();
  jest.useRealTimers();
  await expect(plans).rejects.toThrow('The store cannot be reached');
});

test('the unconnected store says so and grants nothing', async () => {
  const store = await startStore(createTestServices(), createUnconnectedBilling());
  await expect(store.getState().purchase('annual')).rejects.toThrow('not connected to an app store');
  await expect(store.getState().restore()).rejects.toThrow('not connected to an app store');
  expect(store.getState().access.state).toBe('trial');
});
