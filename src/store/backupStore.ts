import { createStore, type StoreApi } from 'zustand/vanilla';
import { loadLastBackupTime, saveLastBackupTime } from '../database/backupRepository';
import type { Manifest, ReportProgress } from '../domain/backup/format';
import { UserFacingError } from '../domain/errors';
import { checkBackup, restoreBackup } from './backup/restoreBackup';
import { writeBackup } from './backup/writeBackup';
import type { CoreDependencies } from './createStores';

export type BackupJob = 'backup' | 'check' | 'restore';

/** A picked archive that has passed every check and awaits the installer's decision. */
export interface CheckedBackup {
  uri: string;
  manifest: Manifest;
}

/** Backing up and restoring also work when the app is read-only: the data is the installer's own. */
export interface BackupState {
  lastBackupAt: number | null;
  progress: { job: BackupJob; fraction: number } | null;
  checkedBackup: CheckedBackup | null;
  /** Writes an archive and opens the share sheet. Resolves to the number of files that it lacks. */
  shareBackup: () => Promise<number>;
  /** The share sheet does not report whether the archive was saved, so the installer confirms it. */
  confirmBackupSaved: () => Promise<void>;
  /** Opens the file picker and sets `checkedBackup`. Resolves to `false` if the picker is cancelled. */
  pickBackup: () => Promise<boolean>;
  discardBackup: () => Promise<void>;
  /** Restores `checkedBackup` and then reloads every store. */
  restoreCheckedBackup: () => Promise<void>;
  /** Makes the running job reject at its next step. */
  cancelJob: () => void;
}

export type BackupStore = StoreApi<BackupState>;

export async function createBackupStore(dependencies: CoreDependencies): Promise<BackupStore> {
  const { services, database, writes, feedback, reloadStores } = dependencies;
  const { files, clock } = services;
  const lastBackupAt = await loadLastBackupTime(database);
  let isCancelled = false;

  return createStore<BackupState>((set, get) => {
    async function runJob<T>(
      job: BackupJob,
      task: (reportProgress: ReportProgress) => Promise<T>,
    ): Promise<T> {
      const reportProgress: ReportProgress = async (fraction) => {
        set({ progress: { job, fraction } });
        // File access is synchronous on the phone, so rendering and touches get a turn only here.
        await new Promise((resolve) => setTimeout(resolve, 0));
        if (isCancelled) throw new UserFacingError('You stopped it before it finished.');
      };
      isCancelled = false;
      try {
        await reportProgress(0);
        return await task(reportProgress);
      } finally {
        set({ progress: null });
      }
    }

    /** The system purges the cache, so a copy that cannot be deleted is not an error. */
    async function removePickedFile(uri: string): Promise<void> {
      await Promise.allSettled([files.removeTemporary(uri)]);
    }

    return {
      lastBackupAt,
      progress: null,
      checkedBackup: null,

      async shareBackup() {
        await writes.getState().retryFailures();
        const { path, missingFileCount } = await runJob('backup', (reportProgress) =>
          writeBackup(database, files, clock.getTime(), reportProgress),
        );
        await services.sharer.shareFile(files.getUri(path), 'application/zip');
        return missingFileCount;
      },

      async confirmBackupSaved() {
        const savedAt = clock.getTime();
        await saveLastBackupTime(database, savedAt);
        set({ lastBackupAt: savedAt });
      },

      async pickBackup() {
        const file = await services.filePicker.pickFile();
        if (!file) return false;
        try {
          const manifest = await runJob('check', (reportProgress) =>
            checkBackup(files, file.uri, reportProgress),
          );
          set({ checkedBackup: { uri: file.uri, manifest } });
          return true;
        } catch (error) {
          await removePickedFile(file.uri);
          throw error;
        }
      },

      async discardBackup() {
        const { checkedBackup } = get();
        set({ checkedBackup: null });
        if (checkedBackup) await removePickedFile(checkedBackup.uri);
      },

      async restoreCheckedBackup() {
        const { checkedBackup } = get();
        if (!checkedBackup) throw new Error('restoreCheckedBackup requires a checkedBackup');
        await runJob('restore', (reportProgress) =>
          restoreBackup(database, files, checkedBackup.uri, reportProgress),
        );
        await removePickedFile(checkedBackup.uri);
        // The dialog covers the screens, whose stores still hold the replaced data.
        await feedback.getState().confirm({
          title: 'Backup restored',
          message: 'Your visits, prices and company details are as they were in the backup.',
          confirmLabel: 'Show visits',
          cancelLabel: null,
        });
        reloadStores();
      },

      cancelJob() {
        isCancelled = true;
      },
    };
  });
}
