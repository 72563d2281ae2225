import { BackupPage } from '../pages/BackupPage';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'backup and restore',
    async run({ page, app, capture }) {
      const backup = new BackupPage(page, app);
      await app.open({ demoData: 'visits' });
      await backup.open();
      await capture('never-backed-up');

      await app.configure({ delayMs: 3000 });
      await backup.press('Make a backup');
      await capture('in-progress');
      await app.configure({ delayMs: 0 });
      await page.getByRole('alertdialog').waitFor();
      await capture('saved-question');
      await backup.press('Yes, saved');

      const archive = Buffer.from((await app.waitForSharedFile()).bytes);
      await backup.pickBackup(archive.subarray(0, -1));
      await page.getByRole('alert').waitFor();
      await capture('damaged');

      await backup.pickBackup(archive);
      await page.getByText('Checked and complete').waitFor();
      await capture('restore-review');
      await backup.press('Restore this backup');
      await capture('restore-question');
      await backup.press('Replace');
      await page.getByText('Backup restored').waitFor();
      await capture('restored');
    },
  },
];
