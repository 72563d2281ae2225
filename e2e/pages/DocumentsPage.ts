import { expect, type Locator, type Page } from '@playwright/test';

import { documentKindLabels } from '../../src/documents/documentNames';
import type { DocumentKind } from '../../src/domain/sales/types';

/** The Documents screen and the preview that it opens. */
export class DocumentsPage {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getKindRow(kind: DocumentKind): Locator {
    return this.getButton(new RegExp(`^${documentKindLabels[kind]}(?! PDF)`));
  }

  /** The stored documents of `kind`, newest first. */
  getStoredRows(kind: DocumentKind): Locator {
    return this.getButton(new RegExp(`^${documentKindLabels[kind]} PDF`));
  }

  getPreview(): Locator {
    return this.page.locator('iframe').filter({ visible: true }).contentFrame().locator('body');
  }

  /** Makes the document, and resolves once its preview is shown. */
  async makeDocument(kind: DocumentKind): Promise<void> {
    await this.getKindRow(kind).click();
    await expect(this.getPreview()).not.toBeEmpty();
  }

  async toggleOtherOptions(): Promise<void> {
    await this.page.getByRole('switch', { name: 'Include other options' }).click();
  }

  async selectDocument(kind: DocumentKind): Promise<void> {
    const name = `Attach ${documentKindLabels[kind].toLowerCase()}`;
    await this.page.getByRole('checkbox', { name }).first().click();
  }

  async emailDocument(): Promise<void> {
    await this.getButton('E-mail').click();
  }

  /** Answers the question that follows a share, or a mail whose outcome is not `sent`. */
  async markAsSent(): Promise<void> {
    await this.getButton('Mark as sent').click();
  }

  async goBack(): Promise<void> {
    await this.getButton('Back').click();
  }
}
