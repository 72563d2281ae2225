/**
 * Reads uncompressed entries through the central directory (PKWARE APPNOTE 4.3 and 4.5.3).
 *
 * fflate's readers do not fit: `unzipSync` needs the whole archive in memory, the streaming `Unzip`
 * ends a streamed entry at any four bytes that equal a zip signature, and neither verifies a CRC.
 */
import { strFromU8, ZipPassThrough } from 'fflate';
import { BackupError } from './backupError';
import { CHUNK_SIZE_BYTES, MAX_BUFFERED_BYTES } from './format';

export interface ByteSource {
  sizeBytes: number;
  read(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  sizeBytes: number;
  crc32: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, sizeBytes: 56 };
const ZIP64_LOCATOR_SIZE_BYTES = 20;
/** A 32-bit field with this value is stored in a Zip64 record. */
const ZIP64_MARKER = 0xffffffff;

async function readRange(source: ByteSource, offset: number, byteCount: number): Promise<Uint8Array> {
  if (offset < 0 || offset + byteCount > source.sizeBytes) {
    throw new BackupError('damaged', `byteCount=${byteCount} at offset=${offset} is outside the archive`);
  }
  return source.read(offset, byteCount);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readRecord(source: ByteSource, offset: number, record: typeof END_RECORD): Promise<DataView> {
  const view = createView(await readRange(source, offset, record.sizeBytes));
  if (view.getUint32(0, true) !== record.signature) {
    throw new BackupError(
      'damaged',
      `expected signature=0x${record.signature.toString(16)} at offset=${offset}`,
    );
  }
  return view;
}

async function readLocalHeader(
  source: ByteSource,
  offset: number,
): Promise<{ nameLength: number; dataOffset: number }> {
  const header = await readRecord(source, offset, LOCAL_HEADER);
  const nameLength = header.getUint16(26, true);
  return {
    nameLength,
    dataOffset: offset + LOCAL_HEADER.sizeBytes + nameLength + header.getUint16(28, true),
  };
}

/** Needs no central directory, so it identifies a truncated archive too. `null` if `source` is not a zip. */
export async function readFirstEntryName(source: ByteSource): Promise<string | null> {
  if (source.sizeBytes < LOCAL_HEADER.sizeBytes) return null;
  if (createView(await source.read(0, 4)).getUint32(0, true) !== LOCAL_HEADER.signature) return null;
  const { nameLength } = await readLocalHeader(source, 0);
  return strFromU8(await readRange(source, LOCAL_HEADER.sizeBytes, nameLength));
}

async function locateDirectory(source: ByteSource): Promise<{ entryCount: number; offset: number }> {
  const endOffset = source.sizeBytes - END_RECORD.sizeBytes;
  const end = await readRecord(source, endOffset, END_RECORD);
  const offset = end.getUint32(16, true);
  if (offset !== ZIP64_MARKER) return { entryCount: end.getUint16(10, true), offset };
  const zip64Offset = endOffset - ZIP64_LOCATOR_SIZE_BYTES - ZIP64_END_RECORD.sizeBytes;
  const zip64End = await readRecord(source, zip64Offset, ZIP64_END_RECORD);
  return { entryCount: getUint64(zip64End, 32), offset: getUint64(zip64End, 48) };
}

/** The Zip64 extra field has a 4-byte header, then 8 bytes for each field of `header` that is marked. */
function parseLocation(header: DataView, extra: DataView): Pick<ZipEntry, 'sizeBytes' | 'headerOffset'> {
  let extraOffset = 4;
  const getField = (fieldOffset: number): number => {
    const value = header.getUint32(fieldOffset, true);
    if (value !== ZIP64_MARKER) return value;
    extraOffset += 8;
    if (extraOffset > extra.byteLength) throw new BackupError('damaged', 'Zip64 extra field is missing');
    return getUint64(extra, extraOffset - 8);
  };
  const [sizeBytes = 0, , headerOffset = 0] = [24, 20, 42].map(getField);
  return { sizeBytes, headerOffset };
}

/** Reads the central directory and the end records into memory, with one call to `source`. */
async function bufferDirectory(source: ByteSource, directoryOffset: number): Promise<ByteSource> {
  const sizeBytes = source.sizeBytes - directoryOffset;
  if (sizeBytes < 0 || sizeBytes > MAX_BUFFERED_BYTES) {
    throw new BackupError('damaged', `central directory has sizeBytes=${sizeBytes}`);
  }
  const bytes = await source.read(directoryOffset, sizeBytes);
  return {
    sizeBytes,
    read: (offset, byteCount) => Promise.resolve(bytes.subarray(offset, offset + byteCount)),
  };
}

export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const { entryCount, offset: directoryOffset } = await locateDirectory(source);
  const directory = await bufferDirectory(source, directoryOffset);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const header = await readRecord(directory, offset, DIRECTORY_HEADER);
    const nameLength = header.getUint16(28, true);
    const extraLength = header.getUint16(30, true);
    offset += DIRECTORY_HEADER.sizeBytes;
    const nameAndExtra = await readRange(directory, offset, nameLength + extraLength);
    entries.push({
      name: strFromU8(nameAndExtra.subarray(0, nameLength)),
      crc32: header.getInt32(16, true),
      ...parseLocation(header, createView(nameAndExtra.subarray(nameLength))),
    });
    offset += nameLength + extraLength + header.getUint16(32, true);
  }
  return entries;
}

/** Passes `entry` to `handleChunk` in order, then rejects if its CRC does not match. */
export async function streamZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  handleChunk: (chunk: Uint8Array, offset: number) => Promise<void> | void,
): Promise<void> {
  const { dataOffset } = await readLocalHeader(source, entry.headerOffset);
  // fflate exposes its CRC-32 only as a property of a zip input stream.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;
  for (let offset = 0; offset < entry.sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const byteCount = Math.min(CHUNK_SIZE_BYTES, entry.sizeBytes - offset);
    const chunk = await readRange(source, dataOffset + offset, byteCount);
    checksum.push(chunk);
    await handleChunk(chunk, offset);
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.crc !== entry.crc32) throw new BackupError('damaged', `CRC mismatch in entry=${entry.name}`);
}

export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.sizeBytes);
  await streamZipEntry(source, entry, (chunk, offset) => bytes.set(chunk, offset));
  return bytes;
}
