import type { Locator, Page } from '@playwright/test';

export class PaywallPage {
  readonly subscribeButton: Locator;
  readonly restoreButton: Locator;
  readonly viewVisitsButton: Locator;
  readonly spinner: Locator;

  constructor(private readonly page: Page) {
    this.subscribeButton = page.getByRole('button', { name: /^Subscribe( for .*)?$/ });
    this.restoreButton = page.getByRole('button', { name: 'Restore purchase' });
    this.viewVisitsButton = page.getByRole('button', { name: 'View visits' });
    this.spinner = page.getByRole('progressbar', { name: 'Contacting the store' });
  }

  /** From Home, during the trial. */
  async open(): Promise<void> {
    await this.page.getByRole('button', { name: /^Trial: / }).click();
  }

  async choosePlan(name: 'Annual' | 'Monthly'): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }
}
