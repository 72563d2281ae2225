import { Zip, ZipPassThrough } from 'fflate';

/** Returns the next chunk of an entry, and an empty array at its end. */
export type ReadChunk = () => Promise<Uint8Array>;

export interface ZipWriter {
  addBytes(name: string, bytes: Uint8Array): Promise<void>;
  addStream(name: string, readChunk: ReadChunk): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/** Writes uncompressed entries, one at a time. It reads no chunk until the previous one is written. */
export function createZipWriter(writeChunk: (chunk: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeChunk(chunk);
  }

  function startEntry(name: string): ZipPassThrough {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    return entry;
  }

  return {
    async addBytes(name, bytes) {
      startEntry(name).push(bytes, true);
      await flushChunks();
    },
    async addStream(name, readChunk) {
      const entry = startEntry(name);
      let isFinal = false;
      while (!isFinal) {
        const chunk = await readChunk();
        isFinal = chunk.length === 0;
        entry.push(chunk, isFinal);
        await flushChunks();
      }
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
