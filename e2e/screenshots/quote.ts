import type { Page } from '@playwright/test';

import { HomePage } from '../pages/HomePage';
import { QuotePage } from '../pages/QuotePage';
import { SurveyPage } from '../pages/SurveyPage';
import type { VisitPage } from '../pages/VisitPage';
import type { Scene } from '../support/scenes';

async function openTab(page: Page, customerName: string, tab: 'Materials' | 'Quote'): Promise<VisitPage> {
  const home = new HomePage(page);
  await home.searchField.fill(customerName);
  const visit = await home.openVisit(customerName);
  await visit.openTab(tab);
  return visit;
}

export const scenes: Scene[] = [
  {
    name: 'materials',
    async run({ page, app, capture }) {
      const quote = new QuotePage(page);
      await app.open({ demoData: 'visits' });
      await openTab(page, 'Priya Raman', 'Materials');
      await capture('materials');
      await quote.getLine('Trunking, 2 m lengths').click();
      await quote.fill('Quantity', '10');
      await capture('materials-override');
      await quote.press('Done');
      await quote.press('Add a material');
      await quote.getLine('Branch joint kit').waitFor();
      await capture('materials-add');
      await quote.press('Enter one by hand');
      await quote.fill('Description', 'Condenser guard');
      await quote.press('Add to materials');
      await capture('materials-add-by-hand');
      await quote.fill('Unit cost', '84');
      await quote.press('Add to materials');
      await capture('materials-full', { isFullHeight: true });
    },
  },
  {
    name: 'variant',
    async run({ page, app, capture }) {
      const quote = new QuotePage(page);
      await app.open({ demoData: 'visits' });
      const visit = await openTab(page, 'Priya Raman', 'Quote');
      await quote.press('Add a brand');
      await capture('add-brand');
      await quote.press('Tessair');
      await quote.getVariant('Norvane').click();
      await capture('quote');
      await capture('quote-full', { isFullHeight: true });
      await quote.openChecks();
      await capture('checks-passed');
      await visit.goBack();
      await quote.press(/^Swap the outdoor unit/);
      await page.getByRole('radio', { name: 'NV-M68' }).click();
      await capture('swap', { isFullHeight: true });
      await quote.press('Use this unit');
      await quote.getLine('Insulated copper pair').click();
      await quote.press('Show cost and mark-up');
      await capture('line');
      await quote.press('Remove');
      await quote.press('Add a line');
      await capture('custom-line');
      await quote.press('Close');
      await quote.press(/^Discount, /);
      await quote.fill('Discount', '25');
      await capture('terms');
      await quote.press('Done');
      await quote.press(/^Cost and margin/);
      await capture('margin');
    },
  },
  {
    name: 'recalculation',
    async run({ page, app, capture }) {
      const quote = new QuotePage(page);
      const survey = new SurveyPage(page);
      await app.open({ demoData: 'visits' });
      const visit = await openTab(page, 'Marcus Bell', 'Quote');
      await capture('brands');
      await quote.priceBrands('Norvane', 'Kaldera', 'Tessair');
      await quote.getVariant('Norvane').click();
      await quote.editLine('Insulated copper pair', { Quantity: '15' });
      await quote.editLine('Drain hose', { 'Unit price': '1.00' });
      await quote.addLine('Core drilling through stone', '65');
      await visit.openTab('Materials');
      await quote.editLine('Interconnect cable', { Quantity: '20' });
      await quote.editLine('Trunking bends', { Quantity: '3' });

      await survey.openSystem('Single-split');
      await survey.fill('Pipe route', '17');
      await survey.fill('Trunking', '2');
      await survey.fill('Drain length', '0');
      await visit.goBack();
      await visit.openTab('Materials');
      await capture('materials-recalculated', { isFullHeight: true });
      await visit.openTab('Quote');
      await capture('quote-recalculated', { isFullHeight: true });
      await quote.openChecks();
      await capture('checks-failed', { isFullHeight: true });
    },
  },
  {
    name: 'no match and price update',
    async run({ page, app, capture }) {
      const quote = new QuotePage(page);
      await app.open({ demoData: 'visits' });
      const settings = await new HomePage(page).openSettings();
      await settings.editForm('Company', { 'Tax rate': '5', 'Default mark-up': '40' });
      await quote.press('Back');
      const visit = await openTab(page, 'Northgate Data', 'Quote');
      await capture('quote-no-match');
      await quote.openChecks();
      await capture('checks-no-match');
      await visit.goBack();
      await quote.press(/^Update prices/);
      await capture('update-prices', { isFullHeight: true });
    },
  },
  {
    name: 'empty states',
    async run({ page, app, capture }) {
      await app.open();
      const visit = await new HomePage(page).createVisit({ name: 'Priya Raman', address: '14 Alder Close' });
      await visit.openTab('Materials');
      await capture('materials-empty');
      await visit.openTab('Quote');
      await capture('quote-no-price-list');
    },
  },
  {
    name: 'long content',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'long' });
      const visit = await openTab(page, 'Featherstonehaugh', 'Materials');
      await capture('materials-long');
      await visit.openTab('Quote');
      await capture('quote-long', { isFullHeight: true });
    },
  },
  {
    name: 'read-only',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits', billing: { account: 'expired' } });
      await page.getByRole('button', { name: 'View visits' }).click();
      await openTab(page, 'Calder Design Studio', 'Quote');
      await capture('quote-read-only');
    },
  },
  {
    name: 'slow and failed prices',
    async run({ page, app, capture }) {
      const quote = new QuotePage(page);
      await app.open({ demoData: 'visits' });
      await (await new HomePage(page).openSettings()).editForm('Company', { 'Tax rate': '5' });
      await quote.press('Back');
      await openTab(page, 'Priya Raman', 'Quote');
      await app.configure({ appFault: 'database' });
      await quote.press(/^Update prices/);
      await page.getByText('The prices did not load').waitFor();
      await capture('update-prices-failed');
      await app.configure({ appFault: 'none', delayMs: 2000 });
      await quote.press('Try again');
      await page.getByText('Loading the prices').waitFor();
      await capture('update-prices-loading');
    },
  },
];
