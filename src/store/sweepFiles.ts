import { loadCompany } from '../database/companyRepository';
import type { Database } from '../database/database';
import {
  findUnreferencedPaths,
  listUnsweptDirectories,
  markDirectorySwept,
} from '../database/fileRepository';
import { COMPANY_DIRECTORY, EXPORTS_DIRECTORY } from '../domain/visit/filePaths';
import type { FileStorage } from '../services/files';

async function removeUnreferencedFiles(
  database: Database,
  files: FileStorage,
  directoryPath: string,
): Promise<void> {
  const logoPath = (await loadCompany(database))?.logoPath;
  const paths = await files.listFiles(directoryPath);
  const unreferencedPaths = (await findUnreferencedPaths(database, paths)).filter(
    (path) => path !== logoPath,
  );
  if (unreferencedPaths.length === paths.length) return files.remove(directoryPath);
  for (const path of unreferencedPaths) await files.remove(path);
}

/**
 * Deletes the files that no record references, such as those of an interrupted save. It reads only the
 * directories marked since the last sweep. It must not run while a file is waiting for its record.
 */
export async function sweepFiles(database: Database, files: FileStorage): Promise<void> {
  await files.remove(EXPORTS_DIRECTORY);
  await removeUnreferencedFiles(database, files, COMPANY_DIRECTORY);
  for (const directoryPath of await listUnsweptDirectories(database)) {
    await removeUnreferencedFiles(database, files, directoryPath);
    await markDirectorySwept(database, directoryPath);
  }
}
