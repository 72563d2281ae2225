import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { PhotosPage } from './PhotosPage';

/** The Compare, signing and History screens. */
export class SalesPage {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
  ) {}

  getOption(brand: string): Locator {
    return this.page.getByRole('radiogroup', { name: 'Option' }).getByRole('radio', { name: brand });
  }

  getRevision(revisionNumber: number): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^Revision ${revisionNumber}`) });
  }

  async chooseOption(brand: string): Promise<void> {
    await this.getOption(brand).click();
    await this.page.getByRole('button', { name: `Choose ${brand} and sign` }).click();
  }

  drawSignature(): Promise<void> {
    return new PhotosPage(this.page, this.app).draw(
      [0.15, 0.65],
      [0.25, 0.25],
      [0.3, 0.6],
      [0.42, 0.4],
      [0.5, 0.62],
      [0.62, 0.42],
      [0.85, 0.5],
    );
  }

  accept(): Promise<void> {
    return this.page.getByRole('button', { name: 'Accept', exact: true }).click();
  }
}
