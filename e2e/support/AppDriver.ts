import { expect, type FileChooser, type Locator, type Page, type Browser } from '@playwright/test';

import { HIDDEN_MENU_STORAGE_KEY } from '../../dev/controls';
import type { DemoDataName } from '../../dev/demo/demoDataNames';
import type { FakeBillingSettings } from '../../dev/standIns/fakeBilling';
import type { Outbox, OutboxMail, SharedFile } from '../../dev/standIns/outbox';
import type { StandInSettings } from '../../dev/standIns/settings';
import { renderPdf, type RenderedPdf } from './pdf';
import { getDemoStorageState, loadPreview } from './preview';

export interface OpenOptions {
  demoData?: DemoDataName;
  settings?: Partial<StandInSettings>;
  billing?: Partial<FakeBillingSettings>;
}

/** Drives the phone around the app: its data, stand-ins and outbox. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly browser: Browser,
  ) {}

  /** Starts the app. Each test begins with a fresh install. */
  async open({ demoData, settings = {}, billing = {} }: OpenOptions = {}): Promise<void> {
    await this.page.addInitScript((key) => localStorage.setItem(key, 'true'), HIDDEN_MENU_STORAGE_KEY);
    if (demoData)
      await this.page.context().setStorageState(await getDemoStorageState(this.browser, demoData));
    await loadPreview(this.page, { isPaused: true });
    await this.configure(settings);
    await this.configureBilling(billing);
    await this.page.evaluate(() => window.devControls.startApp());
  }

  /** Kills the app once its pending writes end, and starts it again. Data, settings and the outbox are kept. */
  async restart(): Promise<void> {
    await this.page.evaluate(() => window.devControls.waitForDatabase());
    await loadPreview(this.page, { isPaused: false });
  }

  /** Returns to a fresh install and starts the app. */
  async wipe(): Promise<void> {
    await this.page.evaluate(() => window.devControls.wipe());
    await this.restart();
  }

  configure(changes: Partial<StandInSettings>): Promise<void> {
    return this.page.evaluate((value) => window.devControls.configure(value), changes);
  }

  configureBilling(changes: Partial<FakeBillingSettings>): Promise<void> {
    return this.page.evaluate((value) => window.devControls.configureBilling(value), changes);
  }

  advanceDays(dayCount: number): Promise<void> {
    return this.page.evaluate((value) => window.devControls.advanceDays(value), dayCount);
  }

  getOutbox(): Promise<Outbox> {
    return this.page.evaluate(() => window.devControls.getOutbox());
  }

  readFiles(): Promise<Record<string, Uint8Array>> {
    return this.page.evaluate(() => window.devControls.readFiles());
  }

  /** Resolves to the document at `index`, counted from the fresh install, once it is printed. */
  waitForPrintedHtml(index = 0): Promise<string> {
    return this.waitForOutboxItem((outbox) => outbox.printedHtml[index]);
  }

  waitForMail(index = 0): Promise<OutboxMail> {
    return this.waitForOutboxItem((outbox) => outbox.mails[index]);
  }

  waitForSharedFile(index = 0): Promise<SharedFile> {
    return this.waitForOutboxItem((outbox) => outbox.sharedFiles[index]);
  }

  /** Presses `button`, and answers the file picker, camera or photo library that it opens. */
  async chooseFiles(button: Locator, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files);
  }

  renderPdf(html: string): Promise<RenderedPdf> {
    return renderPdf(this.browser, html);
  }

  private async waitForOutboxItem<Item>(selectItem: (outbox: Outbox) => Item | undefined): Promise<Item> {
    await expect.poll(async () => selectItem(await this.getOutbox()) !== undefined).toBe(true);
    return selectItem(await this.getOutbox())!;
  }
}
