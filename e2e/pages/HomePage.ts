import type { Locator, Page } from '@playwright/test';

import { SettingsPage } from './SettingsPage';
import { type CustomerInput, VisitEditorPage } from './VisitEditorPage';
import { VisitPage } from './VisitPage';

export class HomePage {
  readonly newVisitButton: Locator;
  readonly searchField: Locator;

  constructor(private readonly page: Page) {
    this.newVisitButton = page.getByRole('button', { name: 'New visit' });
    this.searchField = page.getByRole('searchbox');
  }

  /** Its accessible name holds the customer, address, status, date, job and total. */
  getVisitCard(customerName: string): Locator {
    return this.page.getByRole('button', { name: customerName });
  }

  async openNewVisit(): Promise<VisitEditorPage> {
    await this.newVisitButton.click();
    return new VisitEditorPage(this.page);
  }

  /** Ends on the new visit's Rooms tab. */
  async createVisit(customer: CustomerInput): Promise<VisitPage> {
    const editor = await this.openNewVisit();
    await editor.fillCustomer(customer);
    return editor.submit();
  }

  async openVisit(customerName: string): Promise<VisitPage> {
    await this.getVisitCard(customerName).click();
    const visit = new VisitPage(this.page);
    await visit.checklistButton.waitFor();
    return visit;
  }

  async filterByStatus(label: string): Promise<void> {
    await this.page.getByRole('radio', { name: label, exact: true }).click();
  }

  async openSettings(): Promise<SettingsPage> {
    await this.page.getByRole('button', { name: 'Settings', exact: true }).click();
    return new SettingsPage(this.page);
  }
}
