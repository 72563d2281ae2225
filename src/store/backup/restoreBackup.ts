import { restoreDatabase } from '../../database/backupRestore';
import type { Database } from '../../database/database';
import { markDirectoryUnswept } from '../../database/fileRepository';
import { SCHEMA_VERSION } from '../../database/migrate';
import { type ArchiveReader, openArchive, verifyArchive } from '../../domain/backup/archiveReader';
import type { Manifest, ReportProgress } from '../../domain/backup/format';
import { EXPORTS_DIRECTORY, VISITS_DIRECTORY } from '../../domain/visit/filePaths';
import { type BackupFiles, withReader, withWriter } from './fileStreams';

/** A file is moved to its path only when complete, so an interruption leaves no partial stored file. */
const STAGING_PATH = `${EXPORTS_DIRECTORY}/restoring`;

function withArchive<T>(
  files: BackupFiles,
  uri: string,
  task: (archive: ArchiveReader) => Promise<T>,
): Promise<T> {
  return withReader(files, uri, async (reader) => {
    const read = (offset: number, byteCount: number): Promise<Uint8Array> => {
      reader.seek(offset);
      return reader.read(byteCount);
    };
    return task(await openArchive({ sizeBytes: reader.sizeBytes, read }, SCHEMA_VERSION));
  });
}

/** Reads the whole archive and writes nothing. Rejects with a `BackupError` if it cannot be restored. */
export function checkBackup(
  files: BackupFiles,
  uri: string,
  reportProgress: ReportProgress,
): Promise<Manifest> {
  return withArchive(files, uri, async (archive) => {
    await verifyArchive(archive, reportProgress);
    return archive.manifest;
  });
}

/**
 * Adds the archive's files beside the current ones, then replaces the rows in one transaction, which is
 * the commit point. Stored files are immutable, so one that exists already is kept. The next sweep
 * deletes the files of whichever state is not in the database.
 */
export function restoreBackup(
  database: Database,
  files: BackupFiles,
  uri: string,
  reportProgress: ReportProgress,
): Promise<void> {
  return withArchive(files, uri, async (archive) => {
    await database.write((queries) => markDirectoryUnswept(queries, VISITS_DIRECTORY));
    const addedPaths: string[] = [];
    try {
      for (const [index, path] of archive.filePaths.entries()) {
        if (!(await files.exists(path))) {
          await withWriter(files, STAGING_PATH, (writer) =>
            archive.streamFile(path, (chunk) => writer.write(chunk)),
          );
          await files.move(files.getUri(STAGING_PATH), path);
          addedPaths.push(path);
        }
        await reportProgress((index + 1) / archive.filePaths.length);
      }
      await restoreDatabase(database, archive);
    } catch (error) {
      // Frees the space now, since the usual cause is a full disk.
      await Promise.allSettled([STAGING_PATH, ...addedPaths].map((path) => files.remove(path)));
      throw error;
    }
  });
}
