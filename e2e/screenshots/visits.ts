import { HomePage } from '../pages/HomePage';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'first visit',
    async run({ page, app, capture }) {
      const home = new HomePage(page);
      await app.open();
      await page.getByText('No visits yet').waitFor();
      await capture('home-empty');

      const editor = await home.openNewVisit();
      await capture('editor-new');
      await editor.fillCustomer({ name: '', email: 'priya@example' });
      await app.configure({ locationOutcome: 'denied' });
      await editor.pinLocation();
      await editor.submitButton.click();
      await capture('editor-errors', { isFullHeight: true });

      await editor.fillCustomer({
        name: 'Priya Raman',
        address: '14 Alder Close, Leeds',
        email: 'priya@example.com',
        phone: '07700 900412',
      });
      await app.configure({ locationOutcome: 'found', isDiskFull: true });
      await editor.pinLocation();
      await editor.submitButton.click();
      await capture('editor-save-failed', { isFullHeight: true });
      await app.configure({ isDiskFull: false });

      const visit = await editor.submit();
      await visit.checklistButton.click();
      await capture('checklist');
      await page.getByRole('button', { name: 'Close' }).click();
      await visit.goBack();
      await capture('home-setup-steps');
    },
  },
  {
    name: 'list and menu',
    async run({ page, app, capture }) {
      const home = new HomePage(page);
      await app.open({ demoData: 'visits' });
      await home.getVisitCard('Priya Raman').waitFor();
      await capture('home');
      await capture('home-full', { isFullHeight: true });
      await home.searchField.fill('Zanzibar');
      await capture('home-no-results');
      await page.getByRole('button', { name: 'Show all visits' }).click();

      const visit = await home.openVisit('Priya Raman');
      await visit.openMenu();
      await capture('menu');
      await page.getByRole('button', { name: 'Details and requirements' }).click();
      await capture('details');
      await page.getByRole('button', { name: 'Close' }).click();
      await visit.chooseMenuItem('Delete visit');
      await capture('delete');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await visit.chooseMenuItem('Duplicate visit');
      await page.getByRole('button', { name: 'Visit date' }).click();
      await capture('editor-duplicate', { isFullHeight: true });
    },
  },
  {
    name: 'long content',
    async run({ page, app, capture }) {
      const home = new HomePage(page);
      await app.open({ demoData: 'long' });
      await home.newVisitButton.waitFor();
      await capture('home-long', { isFullHeight: true });
      await home.searchField.fill('Featherstonehaugh');
      const visit = await home.openVisit('Featherstonehaugh');
      await visit.chooseMenuItem('Details and requirements');
      await capture('details-long');
    },
  },
  {
    name: 'read-only and loading',
    async run({ page, app, capture }) {
      const home = new HomePage(page);
      await app.open({ demoData: 'visits', billing: { account: 'expired' } });
      await page.getByRole('button', { name: 'View visits' }).click();
      await capture('home-read-only');
      await app.configure({ delayMs: 1500 });
      await home.getVisitCard('Priya Raman').click();
      await capture('visit-loading');
    },
  },
  {
    name: 'slow and failed loads',
    async run({ page, app, capture }) {
      const home = new HomePage(page);
      await app.open({ demoData: 'visits', settings: { delayMs: 400 } });
      await page.getByText('Loading your visits').waitFor();
      await capture('home-loading');
      await app.configure({ delayMs: 0 });
      await home.getVisitCard('Priya Raman').waitFor();

      await app.configure({ appFault: 'database' });
      await home.getVisitCard('Priya Raman').click();
      await page.getByText('This visit did not open').waitFor();
      await capture('visit-failed');
      await app.configure({ appFault: 'none' });
      await page.getByRole('button', { name: 'Go back' }).click();

      await home.searchField.fill('Marcus');
      await home.getVisitCard('Priya Raman').waitFor({ state: 'hidden' });
      await app.configure({ appFault: 'database' });
      await home.searchField.fill('Priya');
      await page.getByText('Your visits did not load').waitFor();
      await capture('home-failed');
    },
  },
];
