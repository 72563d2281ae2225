import path from 'node:path';
import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { projectRoot } from '../support/environment';

export const supplierPriceListPath = path.join(projectRoot, 'dev/fixtures/supplierPrices.csv');

/** The import's steps: start, mapping and review. */
export class PriceImportPage {
  readonly continueButton: Locator;
  readonly confirmButton: Locator;

  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
  ) {
    this.continueButton = page.getByRole('button', { name: 'Continue' });
    this.confirmButton = page.getByRole('button', { name: /^(Import|Replace list)$/ });
  }

  async chooseFile(file: Parameters<AppDriver['chooseFiles']>[1]): Promise<void> {
    await this.app.chooseFiles(this.page.getByRole('button', { name: /^Choose .* file$/ }), file);
  }

  chooseText(content: string, name = 'prices.csv'): Promise<void> {
    return this.chooseFile({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  /** Imports a file that needs no mapping. With nothing left to link, it ends on the previous screen. */
  async importFile(filePath: string): Promise<void> {
    await this.chooseFile(filePath);
    await this.confirmButton.click();
    await this.page.getByText(/items? imported$/).waitFor();
  }

  getMappingRow(title: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${title}`) }).first();
  }

  async choose(rowTitle: string, choiceLabel: string): Promise<void> {
    await this.getMappingRow(rowTitle).click();
    await this.page.getByRole('dialog').getByRole('radio', { name: choiceLabel }).first().click();
  }

  /** Answers every question that `supplierPriceListPath` raises. */
  async mapSupplierFile(): Promise<void> {
    await this.choose('SKU', 'Cat. ref');
    await this.choose('Description', 'Item details');
    await this.choose('Cost price', 'Account rate');
    await this.choose('Or one category', 'Equipment and materials');
    await this.choose('Unit type', 'Range group');
    await this.choose('Capacity', 'Output (BTU)');
    await this.page.getByRole('textbox', { name: 'Brand of all the equipment' }).fill('Borea');
    await this.choose('“Four way”', 'Cassette');
  }
}
