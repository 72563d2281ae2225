import { HomePage } from './pages/HomePage';
import { LinkMaterialsPage } from './pages/LinkMaterialsPage';
import { PriceImportPage, supplierPriceListPath } from './pages/PriceImportPage';
import { QuotePage } from './pages/QuotePage';
import { SurveyPage } from './pages/SurveyPage';
import { expect, test } from './support/test';

test('a supplier’s file is mapped, linked and yields a complete quote', async ({ page, app }) => {
  const home = new HomePage(page);
  const priceImport = new PriceImportPage(page, app);
  const links = new LinkMaterialsPage(page);
  const quote = new QuotePage(page);
  await app.open({ demoData: 'company' });

  await page.getByRole('button', { name: 'Import your prices' }).click();
  await priceImport.chooseFile(supplierPriceListPath);
  await priceImport.mapSupplierFile();
  await priceImport.continueButton.click();
  await expect(page.getByText('17 items, 1 error (row 8)')).toBeVisible();
  await expect(page.getByText('Cost price “POA” is not a number')).toBeVisible();
  await priceImport.confirmButton.click();

  await links.confirmAllButton.click();
  await links.openRow('Wall unit');
  await links.fillLabour('50', { 'Wall unit': '4' });
  await links.save();
  await links.openRow('Indoor mounting kit');
  await links.typePrice('12');
  await links.finish();

  await home.createVisit({ name: 'Ada Marsh', address: '3 Mill Lane' });
  await new SurveyPage(page).enterSurvey('single-split');
  await quote.priceBrands('Borea');

  await expect(quote.getVariant('Borea')).toHaveAccessibleName(/^Borea, £/);
  await expect(quote.getLine('Wall unit installation')).toContainText('£200.00');
});

test('a file with the price item’s field names imports with no mapping', async ({ page, app }) => {
  const priceImport = new PriceImportPage(page, app);
  await app.open();
  const settings = await new HomePage(page).openSettings();
  await settings.openRow('Price list');

  await priceImport.chooseText(
    [
      'category,sku,description,unit,costPrice,markupPct,brand,unitType,capacityKw,maxIndoorUnits,precharged_m',
      'equipment,W25,Wall unit,each,250,30,Acme,wall,2.5,,',
      'equipment,M52,Multi outdoor unit,each,1100,30,Acme,outdoor_multi,5.2,3,30',
      'material,P1,Pipe pair,m,6.85,,,,,,',
    ].join('\n'),
  );
  await expect(page.getByText('3 items, 0 errors')).toBeVisible();
  await priceImport.confirmButton.click();
  await page.getByText('3 items imported').waitFor();
  await app.restart();

  await new HomePage(page).openSettings();
  await expect(settings.getRow('Price list')).toContainText('Version 1 · 3 items');
});

test('the shared starter file imports unchanged and leaves nothing to link', async ({ page, app }) => {
  const priceImport = new PriceImportPage(page, app);
  await app.open();
  await page.getByRole('button', { name: 'Import your prices' }).click();

  await page.getByRole('button', { name: 'Share the starter file' }).click();
  const { name, bytes } = await app.waitForSharedFile();
  await priceImport.chooseFile({ name, mimeType: 'text/csv', buffer: Buffer.from(bytes) });

  await expect(page.getByText(/^\d+ items, 0 errors$/)).toBeVisible();
  await expect(page.getByText('Has everything that a quote needs')).toBeVisible();
});
