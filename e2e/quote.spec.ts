import { getPrintedHtml } from '../dev/standIns/output';
import { DocumentsPage } from './pages/DocumentsPage';
import { HomePage } from './pages/HomePage';
import { PriceImportPage } from './pages/PriceImportPage';
import { QuotePage } from './pages/QuotePage';
import { SurveyPage } from './pages/SurveyPage';
import { examplePriceListPath, expect, test } from './support/test';

const customer = { name: 'Priya Raman', address: '14 Alder Grove, Leeds', email: 'priya.raman@example.com' };
/** The Norvane total of the multi-split example. */
const EXPECTED_TOTAL = '£5,703.72';

test('an empty app imports prices, surveys a house and e-mails its quote', async ({ page, app }) => {
  const home = new HomePage(page);
  const quote = new QuotePage(page);
  const documents = new DocumentsPage(page);
  await app.open({ settings: { mailOutcome: 'unknown' } });
  await expect(page.getByText('No visits yet')).toBeVisible();

  await test.step('import the price list', async () => {
    await page.getByRole('button', { name: 'Import your prices' }).click();
    await new PriceImportPage(page, app).importFile(examplePriceListPath);
  });

  await test.step('survey and price the house', async () => {
    await home.createVisit(customer);
    await new SurveyPage(page).enterSurvey('multi-split');
    await quote.priceBrands('Norvane');
    await expect(quote.getVariant('Norvane')).toContainText(EXPECTED_TOTAL);
  });

  await test.step('e-mail a PDF with the total on the screen', async () => {
    await quote.openDocuments();
    await documents.makeDocument('short_quote');
    await documents.emailDocument();
    await documents.markAsSent();
    await expect(page.getByText('Quote marked as sent').filter({ visible: true }).first()).toBeVisible();

    const mail = await app.waitForMail();
    expect(mail).toMatchObject({
      recipients: [customer.email],
      subject: 'Quotation Q-0001',
      attachments: [{ name: 'Quotation Q-0001 - Priya Raman.pdf' }],
    });
    const pdf = await app.renderPdf(getPrintedHtml(mail.attachments[0]!.bytes));
    expect(pdf.pageCount).toBe(1);
    expect(pdf.text).toContain(`Total ${EXPECTED_TOTAL}`);
  });

  await test.step('find the visit and its PDF after a restart', async () => {
    await app.restart();
    await expect(home.getVisitCard(customer.name)).toContainText('Sent');
    await expect(home.getVisitCard(customer.name)).toContainText(EXPECTED_TOTAL);
    const visit = await home.openVisit(customer.name);
    await visit.chooseMenuItem('Documents');
    await documents.getStoredRows('short_quote').click();
    await expect(documents.getPreview()).toContainText(EXPECTED_TOTAL);
  });
});
