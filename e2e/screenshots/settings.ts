import { HomePage } from '../pages/HomePage';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'fresh install',
    async run({ page, app, capture }) {
      await app.open();
      const settings = await new HomePage(page).openSettings();
      await capture('menu-empty');
      await settings.openRow('Company');
      await capture('company-empty');
      await settings
        .getField('Company name')
        .fill('Featherstonehaugh Refrigeration & Air Conditioning Limited');
      await settings.getField('Colour code').fill('#FFD400');
      await settings.getField('Deposit').fill('130');
      await capture('company-error', { isFullHeight: true });
      await settings.openRow('Currency');
      await capture('currency');
      await page.getByRole('button', { name: 'Close' }).click();
      await settings.goBack();
      await settings.openRow('Quote terms');
      await capture('terms-empty', { isFullHeight: true });
    },
  },
  {
    name: 'set up',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'prices' });
      const settings = await new HomePage(page).openSettings();
      await capture('menu');
      await settings.openRow('Company');
      await capture('company', { isFullHeight: true });
      await settings.goBack();
      await settings.openRow('Quote terms');
      await capture('terms', { isFullHeight: true });
    },
  },
];
