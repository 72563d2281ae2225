import { act, screen } from '@testing-library/react-native';
import type { FakeBillingSettings } from '../../../dev/standIns/fakeBilling';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderApp } from '../../../dev/testing/renderApp';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function openPaywall(billingSettings: Partial<FakeBillingSettings> = {}) {
  const app = await renderApp();
  app.services.billing.configure(billingSettings);
  await app.user.press(await findButton('Trial: 30 days left'));
  return app;
}

test('buying the monthly plan leads to Home, and Settings shows it', async () => {
  const { user } = await openPaywall();
  await user.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await user.press(await findButton('Subscribe for £19.99 a month'));
  await user.press(await findButton('Settings'));
  expect(await screen.findByText('Monthly plan · Active')).toBeOnTheScreen();
});

test('a cancelled purchase stays on the paywall without an error', async () => {
  const { user } = await openPaywall({ purchaseOutcome: 'cancelled' });
  await user.press(await findButton(/^Subscribe for/));
  expect(await findButton(/^Subscribe for/)).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a pending purchase says that it awaits approval', async () => {
  const { user } = await openPaywall({ purchaseOutcome: 'pending' });
  await user.press(await findButton(/^Subscribe for/));
  expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
});

test('a refused purchase shows the reason and keeps the trial', async () => {
  const { user, services } = await openPaywall();
  const subscribeButton = await findButton(/^Subscribe for/);
  services.billing.configure({ connection: 'refusing' });
  await user.press(subscribeButton);
  expect(await screen.findByRole('alert')).toHaveTextContent(/The store refused/);
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

test('restoring without a purchase says that there is none', async () => {
  const { user } = await openPaywall();
  await findButton(/^Subscribe for/);
  await user.press(await findButton('Restore purchase'));
  expect(await screen.findByText(/no active Lineset subscription/)).toBeOnTheScreen();
});

test('the paywall opens when the app returns to the foreground after the trial', async () => {
  const { services } = await renderApp();
  services.clock.advanceDays(30);
  await act(async () => services.device.setForeground(true));
  expect(await findButton('View visits')).toBeOnTheScreen();
});

test('a lapsed subscription opens on the paywall, which leads to a backup', async () => {
  const services = createTestServices();
  services.billing.configure({ account: 'expired' });
  const { user } = await renderApp({ services });
  await user.press(await findButton('Make a backup'));
  expect(await findButton('Restore from a backup')).toBeOnTheScreen();
});
