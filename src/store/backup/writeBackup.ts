import { archiveDatabase } from '../../database/backupRepository';
import type { Database } from '../../database/database';
import { createArchiveWriter } from '../../domain/backup/archiveWriter';
import { CHUNK_SIZE_BYTES, type ReportProgress } from '../../domain/backup/format';
import { toIsoDate } from '../../domain/dates';
import { EXPORTS_DIRECTORY } from '../../domain/visit/filePaths';
import { type BackupFiles, withReader, withWriter } from './fileStreams';

const BACKUP_DIRECTORY = `${EXPORTS_DIRECTORY}/backup`;

export interface WrittenBackup {
  path: string;
  /** Referenced files that are no longer on the phone. They are left out. */
  missingFileCount: number;
}

/** Writes the archive to the exports directory, in place of an earlier one. A failure leaves no file. */
export async function writeBackup(
  database: Database,
  files: BackupFiles,
  createdAt: number,
  reportProgress: ReportProgress,
): Promise<WrittenBackup> {
  const path = `${BACKUP_DIRECTORY}/Lineset backup ${toIsoDate(createdAt)}.zip`;
  await files.remove(BACKUP_DIRECTORY);
  try {
    return await withWriter(files, path, async (writer) => {
      const archive = createArchiveWriter((chunk) => writer.write(chunk));
      const filePaths = await archiveDatabase(database, archive, createdAt, () => reportProgress(0));
      let missingFileCount = 0;
      for (const [index, filePath] of filePaths.entries()) {
        if (await files.exists(filePath)) {
          await withReader(files, files.getUri(filePath), (reader) =>
            archive.addFile(filePath, () => reader.read(CHUNK_SIZE_BYTES)),
          );
        } else {
          missingFileCount += 1;
        }
        await reportProgress((index + 1) / filePaths.length);
      }
      await archive.finish();
      return { path, missingFileCount };
    });
  } catch (error) {
    await Promise.allSettled([files.remove(BACKUP_DIRECTORY)]);
    throw error;
  }
}
