import { getPrintedHtml } from '../dev/standIns/output';
import { markColors } from '../src/domain/media/markStyle';
import { DocumentsPage } from './pages/DocumentsPage';
import { HomePage } from './pages/HomePage';
import { PhotosPage } from './pages/PhotosPage';
import { expect, test } from './support/test';

/** The demo logo's background. */
const LOGO_COLOR = '#0E7490';

test('a mark drawn on a photo, and the logo, are in the report’s PDF', async ({ page, app }) => {
  await app.open({ demoData: 'visits' });
  const home = new HomePage(page);
  // The demo company's colour is the logo's, and would be counted with it.
  const settings = await home.openSettings();
  await settings.editForm('Company', { 'Colour code': '#000000' });
  await settings.goBack();
  const visit = await home.openVisit('Marcus Bell');
  const photos = new PhotosPage(page, app);
  await photos.open();
  await photos.addMarkedPhoto('Blue');

  await visit.chooseMenuItem('Documents');
  await new DocumentsPage(page).makeDocument('visit_report');

  const pdf = await app.renderPdf(await app.waitForPrintedHtml());
  expect(await pdf.countPixels(markColors.blue)).toBeGreaterThan(500);
  expect(await pdf.countPixels(LOGO_COLOR)).toBeGreaterThan(2000);
});

test('the report and the full package go in one e-mail, and only the package has prices', async ({
  page,
  app,
}) => {
  await app.open({ demoData: 'visits' });
  const visit = await new HomePage(page).openVisit('Priya Raman');
  await visit.chooseMenuItem('Documents');
  const documents = new DocumentsPage(page);
  for (const kind of ['visit_report', 'full_package'] as const) {
    await documents.makeDocument(kind);
    await documents.goBack();
  }

  await documents.selectDocument('visit_report');
  await documents.selectDocument('full_package');
  await documents.getButton('E-mail 2 documents').click();

  const { attachments } = await app.waitForMail();
  const [report, fullPackage] = await Promise.all(
    attachments.map(({ bytes }) => app.renderPdf(getPrintedHtml(bytes))),
  );
  expect(report!.text).toMatch(/area map.*Rooms.*Notes.*Photos.*Drawings/);
  expect(report!.text).not.toContain('£');
  expect(fullPackage!.text).toMatch(/Photos.*Material schedule.*Total £5,703\.72/);
});
