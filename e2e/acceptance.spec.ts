import { readFileSync, writeFileSync } from 'node:fs';

import { DocumentsPage } from './pages/DocumentsPage';
import { HomePage } from './pages/HomePage';
import { PriceImportPage } from './pages/PriceImportPage';
import { QuotePage } from './pages/QuotePage';
import { SalesPage } from './pages/SalesPage';
import { examplePriceListPath, expect, test } from './support/test';

const NORVANE_TOTAL = '£5,703.72';
const KALDERA_TOTAL = '£5,267.22';
/** (4,753.10 − 475.31) + 20% VAT. */
const DISCOUNTED_TOTAL = '£5,133.35';
/** (4,753.10 − 553.10) + 20% VAT. */
const REVISED_TOTAL = '£5,040.00';

async function openQuote(page, app) {
  await app.open({ demoData: 'visits', settings: { mailOutcome: 'sent' } });
  const home = new HomePage(page);
  const visit = await home.openVisit('Priya Raman');
  await visit.openTab('Quote');
  return {
    home,
    visit,
    quote: new QuotePage(page),
    documents: new DocumentsPage(page),
    sales: new SalesPage(page, app),
  };
}

async function sendShortQuote(app, { quote, documents }, mailIndex) {
  await quote.openDocuments();
  await documents.makeDocument('short_quote');
  await documents.emailDocument();
  const mail = await app.waitForMail(mailIndex);
  await documents.goBack();
  await documents.goBack();
  return mail;
}

test('compares, discounts, sends, revises, signs and orders', async ({ page, app }) => {
  const screens = await openQuote(page, app);
  const { home, visit, quote, documents, sales } = screens;

  await test.step('compare', async () => {
    await quote.openCompare();
    await expect(sales.getOption('Norvane')).toContainText(NORVANE_TOTAL);
    await expect(sales.getOption('Kaldera')).toContainText(KALDERA_TOTAL);
    await visit.goBack();
  });

  await test.step('discount and send', async () => {
    await quote.setDiscount('Percentage off', '10');
    await sendShortQuote(app, screens, 0);
    const { text } = await app.renderPdf(await app.waitForPrintedHtml(0));
    expect(text).toContain('£475.31');
    expect(text).toContain(DISCOUNTED_TOTAL);
    await expect(page.getByRole('button', { name: /Revision 1.*Sent/ })).toBeVisible();
  });

  await test.step('revise', async () => {
    await quote.setDiscount('Amount off', '553.10');
    await expect(page.getByRole('button', { name: /Revision 2.*Not sent/ })).toBeVisible();
  });

  await test.step('sign', async () => {
    await quote.openCompare();
    await sales.chooseOption('Norvane');
    await sales.drawSignature();
    await sales.accept();
    const { text } = await app.renderPdf(await app.waitForPrintedHtml(1));
    for (const expected of ['Priya Raman', REVISED_TOTAL]) expect(text).toContain(expected);
    expect(text).toMatch(/revision 2/i);
    await expect(documents.getPreview()).not.toBeEmpty();
    await documents.goBack();
    await visit.goBack();
  });

  await test.step('order list', async () => {
    await quote.openDocuments();
    await documents.makeDocument('order_list');
    const { text } = await app.renderPdf(await app.waitForPrintedHtml(2));
    expect(text).toContain('NV-M80');
    expect(text).not.toContain('£');
    await documents.goBack();
    await documents.goBack();
  });

  await visit.goBack();
  await expect(home.getVisitCard('Priya Raman')).toContainText('Accepted');
  await expect(home.getVisitCard('Priya Raman')).toContainText(REVISED_TOTAL);
});

test('revision 1 keeps its total and PDF after a new price list and new settings', async ({ page, app }) => {
  const screens = await openQuote(page, app);
  const { home, visit, quote, documents, sales } = screens;
  const [sentPdf] = (await sendShortQuote(app, screens, 0)).attachments;
  await visit.goBack();

  const settings = await home.openSettings();
  await settings.editForm('Company', { 'Company name': 'Renamed Cooling', 'Tax rate': '5' });
  await settings.openRow('Price list');
  await settings.openRow('Import a new list');
  const dearerPrices = readFileSync(examplePriceListPath, 'utf8').replace('1518.00', '1999.00');
  const dearerPricesPath = test.info().outputPath('dearer.csv');
  writeFileSync(dearerPricesPath, dearerPrices);
  await new PriceImportPage(page, app).importFile(dearerPricesPath);
  await app.restart();

  await expect(home.getVisitCard('Priya Raman')).toContainText(NORVANE_TOTAL);
  await (await home.openVisit('Priya Raman')).openTab('Quote');
  await expect(quote.getVariant('Norvane')).toContainText(NORVANE_TOTAL);

  await quote.updatePrices();
  await expect(quote.getVariant('Norvane')).not.toContainText(NORVANE_TOTAL);
  await visit.chooseMenuItem('History');
  await expect(sales.getRevision(1)).toContainText(NORVANE_TOTAL);
  await sales.getRevision(1).click();
  await documents.getButton(/^Short quote/).click();
  await expect(documents.getPreview()).toContainText(NORVANE_TOTAL);
  expect(Object.values(await app.readFiles())).toContainEqual(sentPdf.bytes);
});
