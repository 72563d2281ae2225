import type { FileReader, FileStorage, FileWriter } from '../../services/files';

export type BackupFiles = Pick<
  FileStorage,
  'getUri' | 'exists' | 'openReader' | 'openWriter' | 'move' | 'remove'
>;

export async function withReader<T>(
  files: BackupFiles,
  uri: string,
  task: (reader: FileReader) => Promise<T>,
): Promise<T> {
  const reader = await files.openReader(uri);
  try {
    return await task(reader);
  } finally {
    // Every byte has been read, or `task` has an error of its own, so a failure to close changes nothing.
    await Promise.allSettled([reader.close()]);
  }
}

export async function withWriter<T>(
  files: BackupFiles,
  path: string,
  task: (writer: FileWriter) => Promise<T>,
): Promise<T> {
  const writer = await files.openWriter(path);
  try {
    return await task(writer);
  } finally {
    await writer.close();
  }
}
