import type { Locator } from '@playwright/test';

import { FormScope } from './FormScope';

/** A visit's Quote tab, and the sheets and screens that it opens. */
export class QuotePage extends FormScope {
  /** On the tab before it has a variant. With no `brands`, prices the ones that are already ticked. */
  async priceBrands(...brands: string[]): Promise<void> {
    for (const brand of brands) {
      const chip = this.page.getByRole('checkbox', { name: brand, exact: true });
      if (!(await chip.isChecked())) await chip.click();
    }
    await this.press(/^Price \d+ brand/);
    await this.page.getByRole('radiogroup', { name: 'Brand', exact: true }).waitFor();
  }

  /** Its accessible name is "Norvane, £5,703.72" or "Tessair, Incomplete". */
  getVariant(brand: string): Locator {
    return this.page.getByRole('radio', { name: `${brand}, ` });
  }

  /** A row of the Quote or Materials tab, by the start of its description. */
  getLine(description: string): Locator {
    return this.page.getByRole('button').filter({ hasText: description }).filter({ visible: true }).first();
  }

  markOffered(): Promise<void> {
    return this.page.getByRole('checkbox', { name: 'Mark as offered' }).click();
  }

  /** `fields` holds text by label: "Description", "Quantity", "Unit price". */
  async editLine(description: string, fields: Record<string, string>): Promise<void> {
    await this.getLine(description).click();
    for (const [label, text] of Object.entries(fields)) await this.fill(label, text);
    await this.press('Done');
  }

  async addLine(description: string, unitPrice: string): Promise<void> {
    await this.press('Add a line');
    await this.fill('Description', description);
    await this.fill('Unit price', unitPrice);
    await this.press('Add to quote');
  }

  /** `location` is the unit's room, or the system of an outdoor unit. */
  async swapUnit(location: string, sku: string): Promise<void> {
    await this.press(new RegExp(`^Swap the \\w+ unit for ${location}$`));
    await this.page.getByRole('radio', { name: `${sku} ·` }).click();
    await this.press('Use this unit');
  }

  async setDiscount(kind: 'Percentage off' | 'Amount off', value: string): Promise<void> {
    await this.press(/^Discount, /);
    await this.choose(kind);
    await this.fill('Discount', value);
    await this.press('Done');
  }

  async updatePrices(): Promise<void> {
    await this.press(/^Update prices/);
    await this.press('Use the new prices');
  }

  /** Opens the Checks screen from the banner under the total. */
  openChecks(): Promise<void> {
    return this.press(/^(Incomplete: |\d+ things? to check|Within the maker|\d+ limits? not checked)/);
  }

  /** Offers the variant in view if none is offered yet. */
  openDocuments(): Promise<void> {
    return this.press('Documents');
  }

  openCompare(): Promise<void> {
    return this.press('Compare');
  }
}
