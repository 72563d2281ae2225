import type { Page } from '@playwright/test';

import {
  buildHouseSource,
  buildLargeVrfSource,
  buildSixtyLineSource,
  buildSource,
  signQuote,
} from '../../dev/fixtures/documentSources';
import { renderSample } from '../documents/renderSample';
import { DocumentsPage } from '../pages/DocumentsPage';
import { HomePage } from '../pages/HomePage';
import type { Scene } from '../support/scenes';

async function openDocuments(page: Page, customerName: string): Promise<DocumentsPage> {
  const visit = await new HomePage(page).openVisit(customerName);
  await visit.chooseMenuItem('Documents');
  await page.getByRole('heading', { name: 'Documents', exact: true }).waitFor();
  return new DocumentsPage(page);
}

export const scenes: Scene[] = [
  {
    name: 'make, send and revise',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits', settings: { mailOutcome: 'unknown' } });
      const documents = await openDocuments(page, 'Priya Raman');
      await capture('choose');
      await documents.makeDocument('short_quote');
      await capture('preview');
      await documents.emailDocument();
      await page.getByRole('alertdialog').waitFor();
      await capture('mark-as-sent');
      await documents.markAsSent();
      await documents.goBack();
      for (const kind of ['detailed_quote', 'visit_report'] as const) {
        await documents.makeDocument(kind);
        await documents.goBack();
      }
      await documents.toggleOtherOptions();
      await documents.selectDocument('detailed_quote');
      await documents.selectDocument('visit_report');
      await capture('stored', { isFullHeight: true });
      await documents.getStoredRows('detailed_quote').click();
      await documents.getPreview().waitFor();
      await capture('preview-out-of-date');
      await documents.goBack();
      await app.configure({ hasMailApp: false });
      await documents.getButton('E-mail 2 documents').click();
      await documents.getButton('Copy address').click();
      await capture('no-mail-app');
    },
  },
  {
    name: 'progress and failure',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const documents = await openDocuments(page, 'Priya Raman');
      await app.configure({ delayMs: 1500, isPrinterFailing: true });
      await documents.getKindRow('visit_report').click();
      await page.getByText('Adding photo 2').waitFor();
      await capture('progress');
      await page.getByRole('alert').waitFor();
      await capture('failure');
    },
  },
  {
    name: 'draft and order list',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const documents = await openDocuments(page, 'Northgate Data');
      await documents.makeDocument('order_list');
      await capture('preview-order-list');
      await documents.goBack();
      await documents.makeDocument('short_quote');
      await documents.emailDocument();
      await page.getByRole('alertdialog').waitFor();
      await capture('send-draft');
    },
  },
  {
    name: 'no quote and no company',
    async run({ page, app, capture }) {
      await app.open();
      const visit = await new HomePage(page).createVisit({ name: 'Hannah Okafor', address: '5 Orchard Way' });
      await visit.chooseMenuItem('Documents');
      await page.getByText('No quote yet').waitFor();
      await capture('no-quote');
    },
  },
  {
    name: 'long names',
    async run({ page, app, capture, capturePdf }) {
      await app.open({ demoData: 'long' });
      const documents = await openDocuments(page, 'Featherstonehaugh');
      await capture('long');
      await documents.makeDocument('detailed_quote');
      await capturePdf('large-amounts', await app.waitForPrintedHtml());
    },
  },
  {
    name: 'read-only',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'visits' });
      const documents = await openDocuments(page, 'Priya Raman');
      await documents.makeDocument('short_quote');
      await app.configureBilling({ account: 'expired' });
      await app.restart();
      await documents.getButton('View visits').click();
      await openDocuments(page, 'Priya Raman');
      await capture('read-only');
      await documents.goBack();
      await documents.goBack();
      await openDocuments(page, 'Marcus Bell');
      await capture('read-only-empty');
    },
  },
  {
    name: 'printed pages',
    async run({ capturePdf }) {
      const house = signQuote(buildHouseSource(), 'Norvane');
      const kinds = [
        'short_quote',
        'detailed_quote',
        'signed_quote',
        'visit_report',
        'full_package',
        'order_list',
      ] as const;
      for (const kind of kinds) await capturePdf(kind.replace('_', '-'), await renderSample(kind, house));
      await capturePdf('ducted-package', await renderSample('full_package', buildSource('ducted')));
      await capturePdf('sixty-lines', await renderSample('detailed_quote', buildSixtyLineSource()));
      await capturePdf('large-vrf-draft', await renderSample('full_package', buildLargeVrfSource()));
      const fourScripts = buildSource('single-split', () => ({ customerName: 'Żółć Холод 冷氣 تبريد' }));
      await capturePdf('four-scripts', await renderSample('short_quote', fourScripts));
    },
  },
];
