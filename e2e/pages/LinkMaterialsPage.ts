import type { Locator, Page } from '@playwright/test';

/** The overview of links, and its material and labour editors. */
export class LinkMaterialsPage {
  readonly confirmAllButton: Locator;

  constructor(private readonly page: Page) {
    this.confirmAllButton = page.getByRole('button', { name: /^Confirm \d+ suggestions?$/ });
  }

  async openRow(title: string): Promise<void> {
    await this.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  }

  /** From a material's editor. */
  async typePrice(price: string): Promise<void> {
    await this.page.getByRole('button', { name: 'Type a price instead' }).click();
    await this.page.getByRole('textbox', { name: /^Selling price/ }).fill(price);
    await this.save();
  }

  /** From the labour editor. */
  async fillLabour(rate: string, hoursByLabel: Record<string, string>): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Rate you charge per hour' }).fill(rate);
    for (const [name, hours] of Object.entries(hoursByLabel)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(hours);
    }
  }

  async save(): Promise<void> {
    const button = this.page.getByRole('button', { name: 'Save', exact: true });
    await button.click();
    await button.waitFor({ state: 'hidden' });
  }

  async finish(): Promise<void> {
    await this.page.getByRole('button', { name: 'Done', exact: true }).click();
  }
}
