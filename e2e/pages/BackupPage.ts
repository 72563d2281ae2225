import type { AppDriver } from '../support/AppDriver';
import type { Page } from '@playwright/test';
import { FormScope } from './FormScope';
import { HomePage } from './HomePage';

/** The Backup screen, and the Restore screen that it opens. */
export class BackupPage extends FormScope {
  constructor(
    page: Page,
    private readonly app: AppDriver,
  ) {
    super(page);
  }

  /** From Home. */
  async open(): Promise<void> {
    const settings = await new HomePage(this.page).openSettings();
    await settings.openRow('Backup and restore');
  }

  /** Resolves to the shared archive. */
  async makeBackup(): Promise<Buffer> {
    const { sharedFiles } = await this.app.getOutbox();
    await this.press('Make a backup');
    await this.press('Yes, saved');
    return Buffer.from((await this.app.waitForSharedFile(sharedFiles.length)).bytes);
  }

  async pickBackup(buffer: Buffer): Promise<void> {
    const button = this.page.getByRole('button', { name: 'Restore from a backup' });
    await this.app.chooseFiles(button, { name: 'backup.zip', mimeType: 'application/zip', buffer });
  }

  /** From the Restore screen. Ends on Home. */
  async confirmRestore(): Promise<void> {
    await this.press('Restore this backup');
    await this.press('Replace');
    await this.press('Show visits');
  }
}
