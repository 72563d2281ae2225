import { createHash } from 'node:crypto';
import { BackupPage } from './pages/BackupPage';
import { DocumentsPage } from './pages/DocumentsPage';
import { FormScope } from './pages/FormScope';
import { HomePage } from './pages/HomePage';
import { PaywallPage } from './pages/PaywallPage';
import { PhotosPage, roomPhotoPath } from './pages/PhotosPage';
import { PriceImportPage, supplierPriceListPath } from './pages/PriceImportPage';
import { QuotePage } from './pages/QuotePage';
import { SurveyPage } from './pages/SurveyPage';
import { editors, runSteps, signatureSteps } from './recovery/editors';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';

async function readFileDigests(app: AppDriver): Promise<Record<string, string>> {
  const files = Object.entries(await app.readFiles());
  return Object.fromEntries(
    files.map(([path, bytes]) => [path, createHash('sha256').update(bytes).digest('hex')]),
  );
}

test.describe('a reload loses nothing', () => {
  for (const { name, steps, fields } of editors) {
    test(`in the ${name} editor`, async ({ page, app }) => {
      const form = new FormScope(page);
      await app.open({ demoData: 'visits' });
      await runSteps(page, steps);
      for (const [label, text] of Object.entries(fields)) await form.fill(label, text);

      await app.restart();
      await runSteps(page, steps);
      for (const [label, text] of Object.entries(fields))
        await expect(form.getField(label)).toHaveValue(text);
    });
  }

  test('in the annotator', async ({ page, app }) => {
    const home = new HomePage(page);
    const photos = new PhotosPage(page, app);
    await app.open({ demoData: 'visits' });
    await (await home.openVisit('Marcus Bell')).openTab('Photos');
    await photos.addPhotos(roomPhotoPath);
    await photos.openAnnotator();
    await photos.draw([0.2, 0.2], [0.8, 0.8]);

    await app.restart();
    await (await home.openVisit('Marcus Bell')).openTab('Photos');
    await photos.openAnnotator();
    await expect(page.getByTestId('mark-stroke').filter({ visible: true })).toHaveCount(1);
  });

  test('in a sketch', async ({ page, app }) => {
    const home = new HomePage(page);
    const photos = new PhotosPage(page, app);
    await app.open({ demoData: 'visits' });
    await (await home.openVisit('Marcus Bell')).openTab('Photos');
    await photos.getButton('Sketch').click();
    await photos.draw([0.2, 0.2], [0.8, 0.8]);

    await app.restart();
    await (await home.openVisit('Marcus Bell')).openTab('Photos');
    await photos.getButton(/^You have an unsaved sketch/).click();
    await expect(page.getByTestId(/^mark-/).filter({ visible: true })).toHaveCount(1);
  });

  test('in the column mapping', async ({ page, app }) => {
    const priceImport = new PriceImportPage(page, app);
    const openMapping = async () => {
      await new FormScope(page).press(/^Import your prices/);
      await priceImport.chooseFile(supplierPriceListPath);
    };
    await app.open();
    await openMapping();
    await priceImport.choose('Cost price', 'Account rate');

    await app.restart();
    await openMapping();
    await expect(priceImport.getMappingRow('Cost price')).toContainText('Account rate');
  });

  test('in a signature', async ({ page, app }) => {
    const signature = page.getByRole('img', { name: 'Signature' });
    await app.open({ demoData: 'visits' });
    await runSteps(page, signatureSteps);
    await signature.hover({ position: { x: 40, y: 30 } });
    await page.mouse.down();
    const box = (await signature.boundingBox())!;
    await page.mouse.move(box.x + box.width - 40, box.y + box.height - 30, { steps: 6 });
    await page.mouse.up();

    await app.restart();
    await runSteps(page, signatureSteps);
    await expect(signature.getByTestId('mark-stroke')).toHaveCount(1);
  });
});

test('a draft comes back only in its own record', async ({ page, app }) => {
  const home = new HomePage(page);
  const survey = new SurveyPage(page);
  await app.open({ demoData: 'visits' });
  await (await home.openVisit('Marcus Bell')).openTab('Electrics');
  await survey.fill('Cable run', '9x');

  await app.restart();
  await (await home.openVisit('Tom Hartley')).openTab('Electrics');
  await expect(survey.getField('Cable run')).toHaveValue(/^\d+$/);
});

test('a write that fails on a full disk is shown, keeps the input and can be retried', async ({
  page,
  app,
}) => {
  const home = new HomePage(page);
  const survey = new SurveyPage(page);
  const failureBanner = page.getByRole('button', { name: 'Your changes are not saved yet' });
  await app.open({ demoData: 'visits' });
  await (await home.openVisit('Marcus Bell')).openTab('Electrics');
  await app.configure({ isDiskFull: true });
  await survey.fill('Cable run', '17');
  await expect(failureBanner).toContainText('storage is full');

  await app.configure({ isDiskFull: false });
  await failureBanner.click();
  await expect(failureBanner).toBeHidden();
  await app.restart();
  await (await home.openVisit('Marcus Bell')).openTab('Electrics');
  await expect(survey.getField('Cable run')).toHaveValue('17');
});

test('backup, wipe and restore gives the same visits, totals and files', async ({ page, app }) => {
  const home = new HomePage(page);
  const backup = new BackupPage(page, app);
  const readCards = () =>
    Promise.all(
      ['Priya Raman', 'Marcus Bell', 'Northgate Data', 'Calder Design Studio'].map((name) =>
        home.getVisitCard(name).getAttribute('aria-label'),
      ),
    );
  await app.open({ demoData: 'visits' });
  await (await home.openVisit('Priya Raman')).chooseMenuItem('Documents');
  await new DocumentsPage(page).makeDocument('short_quote');
  await app.restart();
  const expectedCards = await readCards();
  const expectedFiles = await readFileDigests(app);
  expect(expectedCards[0]).toContain('£5,703.72');
  expect(Object.keys(expectedFiles)).toContainEqual(expect.stringMatching(/\.pdf$/));
  await backup.open();
  const archive = await backup.makeBackup();

  await app.wipe();
  await expect(page.getByText('No visits yet')).toBeVisible();
  await backup.open();
  await backup.pickBackup(archive);
  await expect(page.getByText('8 visits')).toBeVisible();
  await backup.confirmRestore();

  expect(await readCards()).toEqual(expectedCards);
  expect(await readFileDigests(app)).toEqual(expectedFiles);
});

test('a whole journey makes no request beyond the dev server', async ({ page, app, baseURL }) => {
  const requestUrls: string[] = [];
  page.context().on('request', (request) => requestUrls.push(request.url()));
  const home = new HomePage(page);
  const photos = new PhotosPage(page, app);
  const quote = new QuotePage(page);
  const documents = new DocumentsPage(page);
  const paywall = new PaywallPage(page);
  const backup = new BackupPage(page, app);

  await app.open({ demoData: 'prices' });
  await paywall.open();
  await paywall.subscribeButton.click();
  const editor = await home.openNewVisit();
  await editor.fillCustomer({ name: 'Priya Raman', address: '14 Alder Grove', email: 'priya@example.com' });
  await editor.pinLocation();
  const visit = await editor.submit();
  await new SurveyPage(page).enterSurvey('single-split');
  await quote.priceBrands('Norvane');
  await photos.open();
  await photos.addMarkedPhoto();
  await visit.openTab('Quote');
  await quote.openDocuments();
  await documents.makeDocument('full_package');
  await documents.emailDocument();
  await app.waitForMail();
  await app.restart();
  await backup.open();
  await backup.makeBackup();

  // A `blob:` URL has the origin of its page, and a `data:` URL has none.
  const origins = requestUrls.filter((url) => !url.startsWith('data:')).map((url) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([baseURL]);
});
