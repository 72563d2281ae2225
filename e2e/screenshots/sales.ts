import { DocumentsPage } from '../pages/DocumentsPage';
import { HomePage } from '../pages/HomePage';
import { QuotePage } from '../pages/QuotePage';
import { SalesPage } from '../pages/SalesPage';
import type { Scene } from '../support/scenes';

async function openCompare(page, customerName) {
  const visit = await new HomePage(page).openVisit(customerName);
  await visit.openTab('Quote');
  await new QuotePage(page).openCompare();
  return visit;
}

export const scenes: Scene[] = [
  {
    name: 'compare and sign',
    async run({ page, app, capture }) {
      const sales = new SalesPage(page, app);
      await app.open({ demoData: 'visits' });
      const visit = await openCompare(page, 'Priya Raman');
      await capture('compare');
      await sales.chooseOption('Kaldera');
      await sales.accept();
      await capture('sign-error');
      await sales.drawSignature();
      await capture('sign');
      await sales.accept();
      await new DocumentsPage(page).getButton('E-mail').waitFor();
      await visit.goBack();
      await capture('compare-signed');
      await visit.goBack();
      await visit.chooseMenuItem('History');
      await capture('history-signed');
      await sales.getRevision(1).click();
      await capture('revision');
    },
  },
  {
    name: 'history',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const visit = await new HomePage(page).openVisit('Calder Design Studio');
      await visit.chooseMenuItem('History');
      await capture('history-sent');
      await page.getByRole('button', { name: 'The customer accepted' }).click();
      await capture('record-acceptance');
      await app.restart();
      await openCompare(page, 'Northgate Data');
      await capture('compare-empty');
    },
  },
  {
    name: 'long content and read-only',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'long', billing: { account: 'expired' } });
      await page.getByRole('button', { name: 'View visits' }).click();
      const visit = await openCompare(page, 'Featherstonehaugh');
      await capture('compare-long-read-only');
      await visit.goBack();
      await visit.chooseMenuItem('History');
      await capture('history-read-only');
    },
  },
];
