import type { Locator, Page } from '@playwright/test';

import type { VisitTabName } from '../../src/navigation/routes';

type MenuItem =
  'Details and requirements' | 'Documents' | 'History' | 'Edit visit' | 'Duplicate visit' | 'Delete visit';

/** A visit's header and tab bar. */
export class VisitPage {
  /** Its accessible name ends in "4 of 6 done". */
  readonly checklistButton: Locator;

  constructor(private readonly page: Page) {
    this.checklistButton = page.getByRole('button', { name: 'Survey checklist' });
  }

  async openTab(name: VisitTabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async openMenu(): Promise<void> {
    await this.page.getByRole('button', { name: 'Visit menu' }).click();
  }

  async chooseMenuItem(name: MenuItem): Promise<void> {
    await this.openMenu();
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  async goBack(): Promise<void> {
    await this.page.getByRole('button', { name: 'Back', exact: true }).click();
  }
}
