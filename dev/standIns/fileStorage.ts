import { fromByteArray } from 'base64-js';
import type { FileStorage } from '../../src/services/files';
import type { SettingsStore } from './settings';

const DOCUMENTS_PREFIX = 'documents/';
const CACHE_PREFIX = 'cache/';

/** The app's container. A `key` is `documents/<path>` or `cache/<path>`. */
export interface FileVolume {
  contents: ReadonlyMap<string, Uint8Array>;
  /** Deletes the file when `bytes` is `null`. */
  save(key: string, bytes: Uint8Array | null): Promise<void>;
  getUri(key: string): string;
  /** Throws for a URI outside the container. */
  getKey(uri: string): string;
}

export interface StandInFileStorage extends FileStorage {
  /** Creates a cache file, as a picker or the printer does, and resolves to its URI. */
  writeTemporary(fileName: string, content: string | Uint8Array): Promise<string>;
  getFileName(uri: string): string;
  listTemporaryUris(): string[];
}

function getDocumentKey(path: string): string {
  if (path.startsWith('/') || path.includes('://') || path.split('/').includes('..')) {
    throw new Error(`path must be relative to the documents directory, received "${path}"`);
  }
  return DOCUMENTS_PREFIX + path;
}

/** Copies, because callers reuse their buffers. */
function copyToBytes(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFileStorage(volume: FileVolume, settings: SettingsStore): StandInFileStorage {
  let temporaryFileCount = 0;

  function listKeys(directoryKey: string): string[] {
    const prefix = directoryKey.replace(/\/?$/, '/');
    return [...volume.contents.keys()].filter((key) => key.startsWith(prefix));
  }

  function hasEntry(key: string): boolean {
    return volume.contents.has(key) || listKeys(key).length > 0;
  }

  function readFile(key: string): Promise<Uint8Array> {
    const bytes = volume.contents.get(key);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`ENOENT: no such file "${key}"`));
  }

  function assertFreeSpace(key: string): void {
    if (settings.getState().isDiskFull) throw new Error(`ENOSPC: No space left on device for "${key}"`);
  }

  async function writeFile(key: string, bytes: Uint8Array): Promise<void> {
    assertFreeSpace(key);
    await volume.save(key, bytes);
  }

  async function copyFile(sourceUri: string, path: string): Promise<void> {
    const key = getDocumentKey(path);
    const bytes = await readFile(volume.getKey(sourceUri));
    if (hasEntry(key)) throw new Error(`EEXIST: destination "${path}" already exists`);
    await writeFile(key, bytes);
  }

  return {
    getUri: (path) => volume.getUri(getDocumentKey(path)),
    getFileName: (uri) => volume.getKey(uri).replace(/^.*\//, ''),
    exists: (path) => Promise.resolve(hasEntry(getDocumentKey(path))),
    listFiles: (directoryPath) =>
      Promise.resolve(
        listKeys(getDocumentKey(directoryPath)).map((key) => key.slice(DOCUMENTS_PREFIX.length)),
      ),
    listTemporaryUris: () => listKeys(CACHE_PREFIX).map((key) => volume.getUri(key)),
    readText: async (path) => new TextDecoder().decode(await readFile(getDocumentKey(path))),
    readBase64: async (uri) => fromByteArray(await readFile(volume.getKey(uri))),
    readBytes: async (uri) => copyToBytes(await readFile(volume.getKey(uri))),
    async openReader(uri) {
      const bytes = await readFile(volume.getKey(uri));
      let offset = 0;
      return {
        sizeBytes: bytes.length,
        read(byteCount) {
          const chunk = bytes.slice(offset, offset + byteCount);
          offset += chunk.length;
          return Promise.resolve(chunk);
        },
        seek(offsetBytes) {
          offset = offsetBytes;
        },
        close: () => Promise.resolve(),
      };
    },
    write: async (path, content) => writeFile(getDocumentKey(path), copyToBytes(content)),
    async openWriter(path) {
      const key = getDocumentKey(path);
      const chunks: Uint8Array[] = [];
      await writeFile(key, new Uint8Array());
      return {
        async write(chunk) {
          const bytes = copyToBytes(chunk);
          await Promise.resolve();
          assertFreeSpace(key);
          chunks.push(bytes);
        },
        close: () => volume.save(key, concatenateChunks(chunks)),
      };
    },
    async writeTemporary(fileName, content) {
      temporaryFileCount += 1;
      const key = `${CACHE_PREFIX}${temporaryFileCount}/${fileName}`;
      await writeFile(key, copyToBytes(content));
      return volume.getUri(key);
    },
    async move(sourceUri, path) {
      await copyFile(sourceUri, path);
      await volume.save(volume.getKey(sourceUri), null);
    },
    async remove(path) {
      const key = getDocumentKey(path);
      await Promise.all([key, ...listKeys(key)].map((fileKey) => volume.save(fileKey, null)));
    },
    async removeTemporary(uri) {
      const key = volume.getKey(uri);
      if (!key.startsWith(CACHE_PREFIX)) throw new Error(`uri must be in the cache, received "${uri}"`);
      await volume.save(key, null);
    },
  };
}
