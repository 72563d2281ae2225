import { strToU8 } from 'fflate';
import {
  FILE_ENTRY_PREFIX,
  INDEX_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  MAX_BUFFERED_BYTES,
  type Manifest,
  type TablePage,
} from './format';
import { createZipWriter, type ReadChunk } from './zipWriter';

/** Call `addManifest` first and `finish` last. */
export interface ArchiveWriter {
  addManifest(manifest: Manifest): Promise<void>;
  addPage(page: TablePage): Promise<void>;
  addFile(path: string, readChunk: ReadChunk): Promise<void>;
  finish(): Promise<void>;
}

export function createArchiveWriter(writeChunk: (chunk: Uint8Array) => Promise<void>): ArchiveWriter {
  const zip = createZipWriter(writeChunk);
  const pageNames: string[] = [];
  const filePaths: string[] = [];

  async function addJson(name: string, value: object): Promise<void> {
    const bytes = strToU8(JSON.stringify(value));
    if (bytes.length > MAX_BUFFERED_BYTES) {
      throw new RangeError(`entry=${name} has sizeBytes=${bytes.length}, above ${MAX_BUFFERED_BYTES}`);
    }
    await zip.addBytes(name, bytes);
  }

  return {
    addManifest: (manifest) => addJson(MANIFEST_ENTRY_NAME, manifest),
    async addPage(page) {
      const name = `tables/${page.table}/${pageNames.length}.json`;
      pageNames.push(name);
      await addJson(name, page);
    },
    async addFile(path, readChunk) {
      filePaths.push(path);
      await zip.addStream(FILE_ENTRY_PREFIX + path, readChunk);
    },
    async finish() {
      await addJson(INDEX_ENTRY_NAME, { pageNames, filePaths });
      await zip.finish();
    },
  };
}
