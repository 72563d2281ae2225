import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { BackupError } from './backupError';
import {
  FILE_ENTRY_PREFIX,
  FORMAT_VERSION,
  INDEX_ENTRY_NAME,
  indexSchema,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_BUFFERED_BYTES,
  tablePageSchema,
  versionsSchema,
  type Manifest,
  type ReportProgress,
  type TablePage,
} from './format';
import { assertRelativePath, assertStoredPath } from './paths';
import {
  readFirstEntryName,
  readZipDirectory,
  readZipEntry,
  streamZipEntry,
  type ByteSource,
  type ZipEntry,
} from './zipReader';

/** Every read verifies its entry's CRC and rejects with a `BackupError` on a mismatch. */
export interface ArchiveReader {
  manifest: Manifest;
  pageNames: string[];
  filePaths: string[];
  readPage(pageName: string): Promise<TablePage>;
  streamFile(path: string, handleChunk: (chunk: Uint8Array) => Promise<void> | void): Promise<void>;
}

async function readJson<T>(source: ByteSource, entry: ZipEntry, schema: z.ZodType<T>): Promise<T> {
  if (entry.sizeBytes > MAX_BUFFERED_BYTES) {
    throw new BackupError('damaged', `entry=${entry.name} has sizeBytes=${entry.sizeBytes}`);
  }
  const bytes = await readZipEntry(source, entry);
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch (cause) {
    throw new BackupError('damaged', `entry=${entry.name} is not valid`, { cause });
  }
}

/** Rejects with a `BackupError` for a foreign, truncated or newer archive, or one with an unsafe path. */
export async function openArchive(source: ByteSource, latestSchemaVersion: number): Promise<ArchiveReader> {
  if ((await readFirstEntryName(source)) !== MANIFEST_ENTRY_NAME) {
    throw new BackupError('foreign', `first entry is not ${MANIFEST_ENTRY_NAME}`);
  }
  const entries = new Map((await readZipDirectory(source)).map((entry) => [entry.name, entry]));

  function getEntry(name: string): ZipEntry {
    const entry = entries.get(name);
    if (!entry) throw new BackupError('damaged', `entry=${name} is missing`);
    return entry;
  }

  const manifestEntry = getEntry(MANIFEST_ENTRY_NAME);
  const { formatVersion, schemaVersion } = await readJson(source, manifestEntry, versionsSchema);
  if (formatVersion > FORMAT_VERSION || schemaVersion > latestSchemaVersion) {
    throw new BackupError('newer', `formatVersion=${formatVersion}, schemaVersion=${schemaVersion}`);
  }

  for (const name of entries.keys()) assertRelativePath(name);
  const { pageNames, filePaths } = await readJson(source, getEntry(INDEX_ENTRY_NAME), indexSchema);
  filePaths.forEach(assertStoredPath);

  return {
    manifest: await readJson(source, manifestEntry, manifestSchema),
    pageNames,
    filePaths,
    readPage: async (pageName) => readJson(source, getEntry(pageName), tablePageSchema),
    streamFile: async (path, handleChunk) =>
      streamZipEntry(source, getEntry(FILE_ENTRY_PREFIX + path), handleChunk),
  };
}

/** Reads every entry. */
export async function verifyArchive(archive: ArchiveReader, reportProgress: ReportProgress): Promise<void> {
  const entryCount = archive.pageNames.length + archive.filePaths.length;
  let verifiedCount = 0;
  for (const pageName of archive.pageNames) {
    await archive.readPage(pageName);
    await reportProgress(++verifiedCount / entryCount);
  }
  for (const path of archive.filePaths) {
    await archive.streamFile(path, () => undefined);
    await reportProgress(++verifiedCount / entryCount);
  }
}
