import type { Locator, Page } from '@playwright/test';

import { VisitPage } from './VisitPage';

export interface CustomerInput {
  name: string;
  address?: string;
  email?: string;
  phone?: string;
}

export class VisitEditorPage {
  readonly submitButton: Locator;

  constructor(private readonly page: Page) {
    this.submitButton = page.getByRole('button', { name: /^(Start survey|Save)$/ });
  }

  getField(label: 'Customer name' | 'Site address' | 'E-mail' | 'Phone' | 'Customer requirements'): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async fillCustomer({ name, address, email, phone }: CustomerInput): Promise<void> {
    await this.getField('Customer name').fill(name);
    if (address !== undefined) await this.getField('Site address').fill(address);
    if (email !== undefined) await this.getField('E-mail').fill(email);
    if (phone !== undefined) await this.getField('Phone').fill(phone);
  }

  async pinLocation(): Promise<void> {
    await this.page.getByRole('button', { name: 'Pin location' }).click();
  }

  async submit(): Promise<VisitPage> {
    await this.submitButton.click();
    const visit = new VisitPage(this.page);
    await visit.checklistButton.waitFor();
    return visit;
  }
}
