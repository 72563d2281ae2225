import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

import { HomePage } from '../pages/HomePage';
import { LinkMaterialsPage } from '../pages/LinkMaterialsPage';
import { PriceImportPage, supplierPriceListPath } from '../pages/PriceImportPage';
import type { Scene } from '../support/scenes';
import { examplePriceListPath } from '../support/test';

const HEADER = 'sku,category,description,unit,cost_price';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function openPriceList(page: Page): Promise<void> {
  await (await new HomePage(page).openSettings()).openRow('Price list');
}

export const scenes: Scene[] = [
  {
    name: 'supplier file',
    async run({ page, app, capture }) {
      const priceImport = new PriceImportPage(page, app);
      const links = new LinkMaterialsPage(page);
      await app.open({ demoData: 'company' });
      await openPriceList(page);
      await capture('import-start');

      await priceImport.chooseFile(supplierPriceListPath);
      await priceImport.continueButton.click();
      await capture('mapping-incomplete');
      await priceImport.getMappingRow('Cost price').click();
      await capture('mapping-choose-column');
      await page.getByRole('radio', { name: 'Account rate' }).click();
      await priceImport.mapSupplierFile();
      await capture('mapping-complete', { isFullHeight: true });

      await priceImport.continueButton.click();
      await priceImport.confirmButton.waitFor();
      await capture('review-first-import');
      await priceImport.confirmButton.click();
      await links.confirmAllButton.waitFor();
      await capture('links-suggested', { isFullHeight: true });

      await links.confirmAllButton.click();
      await links.openRow('Wall unit');
      await links.fillLabour('', { 'Wall unit': '4' });
      await pressButton(page, 'Save');
      await capture('labour-without-rate');
      await links.fillLabour('48', {});
      await links.save();
      await capture('links-confirmed', { isFullHeight: true });

      await links.openRow('Drain hose');
      await capture('link-editor');
      await pressButton(page, /^Twin copper coil 1\/4/);
      await capture('link-pack-length');
      await pressButton(page, 'Close');
      await pressButton(page, 'Type a price instead');
      await capture('link-typed-price');
    },
  },
  {
    name: 'browse and replace',
    async run({ page, app, capture }) {
      const priceImport = new PriceImportPage(page, app);
      await app.open({ demoData: 'prices' });
      await openPriceList(page);
      await capture('list');
      await pressButton(page, 'Show costs');
      await page.getByRole('searchbox').fill('norvane outdoor');
      await capture('list-search-with-costs');
      await pressButton(page, /^Norvane outdoor unit 2.0/);
      await capture('item');
      await pressButton(page, 'Close');
      await page.getByRole('searchbox').fill('heat pump');
      await capture('list-no-results');
      await pressButton(page, 'Show all items');
      await pressButton(page, 'Share a CSV file');
      await capture('share');
      await pressButton(page, 'Close');

      await pressButton(page, 'Import a new list');
      const changedList = readFileSync(examplePriceListPath, 'utf8')
        .replace('233.50', '€99233450.00')
        .replace(
          'Norvane wall unit 2.0 kW',
          'Norvane whisper-quiet designer wall unit in brushed graphite with Wi-Fi 2.0 kW',
        )
        .replace('259.50', 'from 1950')
        .replace('6.85', '7.15')
        .replace('LB-CASSETTE,labour', 'LB-CASSETTE,fitting');
      await priceImport.chooseText(
        changedList,
        'Northern branch trade prices with autumn promotions (final, revised).csv',
      );
      await page.getByRole('radio', { name: /^Changed/ }).click();
      await capture('review-replacement', { isFullHeight: true });
      await app.configure({ isDiskFull: true });
      await priceImport.confirmButton.click();
      await page.getByText('storage is full').waitFor();
      await capture('review-failed');
      await app.configure({ isDiskFull: false });
      await priceImport.confirmButton.click();
      await new LinkMaterialsPage(page).finish();
      await capture('list-long-content');
      await pressButton(page, /errors in the last import/);
      await capture('errors');
    },
  },
  {
    name: 'questions and refusals',
    async run({ page, app, capture }) {
      const priceImport = new PriceImportPage(page, app);
      await app.open({ demoData: 'company' });
      await openPriceList(page);
      await priceImport.chooseText('PK\x03\x04', 'Prices.xlsx');
      await page.getByText('Excel workbook').waitFor();
      await capture('refused-workbook');

      await priceImport.chooseText(`${HEADER}\nP1,material,Vacuum pump,each,"29,990"`);
      await page.getByRole('radio', { name: 'It separates thousands' }).click();
      await capture('number-format');
      await pressButton(page, 'Close');

      await pressButton(page, /^Price list/);
      await priceImport.chooseText('Model,Colour,Cooling W\nA1,White,2600');
      await priceImport.continueButton.waitFor();
      await capture('mapping-no-prices');
      await priceImport.continueButton.click();

      await app.configure({ delayMs: 1500 });
      await priceImport.chooseFile(examplePriceListPath);
      await page.getByRole('progressbar').waitFor();
      await capture('progress');
    },
  },
  {
    name: 'read-only',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'prices', billing: { account: 'expired' } });
      await pressButton(page, 'View visits');
      await openPriceList(page);
      await capture('list-read-only');
      await pressButton(page, 'Link materials and labour');
      await new LinkMaterialsPage(page).openRow('Cassette');
      await capture('labour-read-only');
    },
  },
  {
    name: 'slow and failed links',
    async run({ page, app, capture }) {
      await app.open({ demoData: 'prices' });
      await openPriceList(page);
      await page.getByRole('button', { name: 'Norvane wall unit 2.0 kW' }).waitFor();
      await app.configure({ appFault: 'database' });
      await pressButton(page, 'Link materials and labour');
      await page.getByText('The price list couldn’t be read').waitFor();
      await capture('links-failed');
      await app.configure({ appFault: 'none', delayMs: 2000 });
      await pressButton(page, 'Try again');
      await page.getByText('Reading your price list').waitFor();
      await capture('links-loading');
    },
  },
];
