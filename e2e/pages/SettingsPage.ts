import type { Locator, Page } from '@playwright/test';

/** The Settings menu, and its Company and Quote terms forms. */
export class SettingsPage {
  constructor(private readonly page: Page) {}

  getRow(title: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${title}`) });
  }

  async openRow(title: string): Promise<void> {
    await this.getRow(title).click();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Opens a form, fills its fields by label and returns to the menu. */
  async editForm(title: 'Company' | 'Quote terms', valuesByLabel: Record<string, string>): Promise<void> {
    await this.openRow(title);
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
    await this.page.getByRole('button', { name: 'Done', exact: true }).click();
    await this.getRow(title).waitFor();
  }

  async goBack(): Promise<void> {
    await this.page.getByRole('button', { name: 'Back', exact: true }).click();
  }
}
