import { FormScope } from '../pages/FormScope';
import { PaywallPage } from '../pages/PaywallPage';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'trial and purchase',
    async run({ page, app, capture }) {
      const paywall = new PaywallPage(page);
      const screen = new FormScope(page);
      await app.open({ billing: { purchaseOutcome: 'pending' } });
      await paywall.open();
      await paywall.choosePlan('Annual');
      await capture('trial');
      for (const title of ['Terms', 'Privacy']) {
        await screen.press(title);
        await capture(title.toLowerCase(), { isFullHeight: true });
        await screen.press('Back');
      }
      await paywall.subscribeButton.click();
      await page.getByText('waiting for approval').waitFor();
      await capture('purchase-pending');

      await app.configureBilling({ connection: 'refusing' });
      await paywall.subscribeButton.click();
      await page.getByRole('alert').waitFor();
      await capture('purchase-refused');

      await app.configureBilling({ connection: 'normal', purchaseOutcome: 'purchased' });
      await paywall.subscribeButton.click();
      await screen.press('Settings');
      await screen.press(/^Subscription/);
      await capture('active');
    },
  },
  {
    name: 'slow and unreachable store',
    async run({ page, app, capture }) {
      const paywall = new PaywallPage(page);
      await app.open({ billing: { connection: 'slow' } });
      await paywall.open();
      await capture('store-slow');
      await app.configureBilling({ connection: 'unreachable' });
      await app.restart();
      await paywall.open();
      await page.getByText('Plans are not available').waitFor();
      await capture('store-unreachable');
    },
  },
  {
    name: 'expired',
    async run({ page, app, capture }) {
      const paywall = new PaywallPage(page);
      await app.open({ demoData: 'visits', billing: { account: 'expired' } });
      await page.getByRole('radio', { name: 'Annual' }).waitFor();
      await capture('expired');
      await paywall.viewVisitsButton.click();
      await capture('expired-home');
    },
  },
];
