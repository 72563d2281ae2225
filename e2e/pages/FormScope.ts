import type { Locator, Page } from '@playwright/test';

import { formatFieldValue } from '../../src/domain/fieldSchemas';

/** Operates the controls of a screen by their labels. A control that already has the value is left alone. */
export class FormScope {
  constructor(protected readonly page: Page) {}

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async fill(label: string, text: string): Promise<void> {
    const field = this.getField(label);
    if ((await field.inputValue()) !== text) await field.fill(text);
  }

  fillMetres(label: string, lengthMm: number | null): Promise<void> {
    return this.fill(label, formatFieldValue(lengthMm, 3));
  }

  /** `groupLabel` is needed where two groups have an option with `label`. */
  async choose(label: string, groupLabel?: string): Promise<void> {
    const scope = groupLabel ? this.page.getByRole('radiogroup', { name: groupLabel }) : this.page;
    const option = scope.getByRole('radio', { name: label, exact: true });
    if (!(await option.isChecked())) await option.click();
  }

  async setSwitch(label: string, isOn: boolean): Promise<void> {
    const control = this.page.getByRole('switch', { name: label, exact: true });
    if ((await control.isChecked()) !== isOn) await control.click();
  }

  press(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }
}
