import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '../files';

/** `File` leaves characters such as `[` and `|` unescaped, and Android's URI parser throws on them. */
function getUri(path: string): string {
  return Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');
}

/** Creates the parent directories of `path`, and returns the file without creating it. */
function prepareFile(path: string): File {
  const directoryPath = path.slice(0, path.lastIndexOf('/') + 1);
  new Directory(getUri(directoryPath)).create({ intermediates: true, idempotent: true });
  return new File(getUri(path));
}

function findEntry(path: string): File | Directory | undefined {
  const uri = getUri(path.replace(/\/$/, ''));
  return [new File(uri), new Directory(uri)].find((entry) => entry.exists);
}

/** Builds paths from composed names: iOS can list `/var/…` as `/private/var/…`, and decomposes accents. */
function listFilePaths(directory: Directory, pathPrefix: string): string[] {
  return directory.list().flatMap((entry) => {
    const path = pathPrefix + entry.name.normalize('NFC');
    return entry instanceof Directory ? listFilePaths(entry, `${path}/`) : [path];
  });
}

/* eslint-disable @typescript-eslint/require-await -- `async` turns the module's synchronous errors into rejections. */
export const fileStorage: FileStorage = {
  getUri,
  exists: async (path) => findEntry(path) !== undefined,
  async listFiles(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    return directory.exists ? listFilePaths(directory, directoryPath.replace(/[^/]$/, '$&/')) : [];
  },
  readText: async (path) => new File(getUri(path)).text(),
  readBase64: async (uri) => new File(uri).base64(),
  readBytes: async (uri) => new File(uri).bytes(),
  async openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      read: async (byteCount) => handle.readBytes(byteCount),
      seek(offsetBytes) {
        handle.offset = offsetBytes;
      },
      close: async () => handle.close(),
    };
  },
  write: async (path, content) => prepareFile(path).write(content),
  async openWriter(path) {
    const file = prepareFile(path);
    // iOS opens only an existing file.
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (chunk) => handle.writeBytes(chunk), close: async () => handle.close() };
  },
  move: async (sourceUri, path) => new File(sourceUri).move(prepareFile(path)),
  remove: async (path) => findEntry(path)?.delete(),
  async removeTemporary(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
