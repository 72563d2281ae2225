import { strToU8, unzipSync, zipSync } from 'fflate';
import { openArchive, verifyArchive } from './archiveReader';
import { createArchiveWriter } from './archiveWriter';
import { BackupError } from './backupError';
import type { Manifest, TablePage } from './format';

const PHOTO_PATH = 'visits/1/Żółć 冷氣.jpg';
const manifest: Manifest = {
  formatVersion: 1,
  schemaVersion: 1,
  createdAt: 0,
  lastQuoteNumber: 0,
  contents: {
    companyName: '',
    visitCount: 1,
    photoCount: 1,
    drawingCount: 0,
    documentCount: 0,
    priceItemCount: 0,
  },
};
const page: TablePage = { table: 'visits', columns: ['id', 'total', 'note'], rows: [['Émile', 1.5, null]] };

async function buildArchive({ content = strToU8('photo'), path = PHOTO_PATH, versions = {} } = {}) {
  const chunks: Uint8Array[] = [];
  const writer = createArchiveWriter(async (chunk) => void chunks.push(chunk));
  const fileChunks = [content];
  await writer.addManifest({ ...manifest, ...versions });
  await writer.addPage(page);
  await writer.addFile(path, async () => fileChunks.shift() ?? new Uint8Array());
  await writer.finish();
  return new Uint8Array(Buffer.concat(chunks));
}

function openBytes(bytes: Uint8Array) {
  const read = async (offset: number, byteCount: number) => bytes.subarray(offset, offset + byteCount);
  return openArchive({ sizeBytes: bytes.length, read }, 1);
}

async function readAll(bytes: Uint8Array) {
  const archive = await openBytes(bytes);
  await verifyArchive(archive, async () => undefined);
  const chunks: Uint8Array[] = [];
  await archive.streamFile(PHOTO_PATH, (chunk) => void chunks.push(chunk));
  const pages = await Promise.all(archive.pageNames.map(archive.readPage));
  return { manifest: archive.manifest, pages, content: Buffer.concat(chunks).toString('hex') };
}

test('an archive reads back as it was written', async () => {
  expect(await readAll(await buildArchive())).toEqual({ manifest, pages: [page], content: '70686f746f' });
});

test('an archive is an ordinary zip', async () => {
  expect(Object.keys(unzipSync(await buildArchive()))).toEqual([
    'lineset-backup.json',
    'tables/visits/0.json',
    `files/${PHOTO_PATH}`,
    'index.json',
  ]);
});

test.each([
  ['zip signatures', '00504b030400504b070800504b010200504b050600'.repeat(4)],
  ['no bytes', ''],
  ['several chunks', 'a1b2c3'.repeat(200_000)],
])('a file of %s is read whole', async (_name, hex) => {
  const archive = await buildArchive({ content: Buffer.from(hex, 'hex') });
  expect((await readAll(archive)).content === hex).toBe(true);
});

test('an archive with a Zip64 directory is read', async () => {
  const entries = unzipSync(await buildArchive());
  for (let index = 0; index < 65_536; index++) entries[`padding/${index}`] = new Uint8Array();
  expect((await readAll(zipSync(entries, { level: 0 }))).pages).toEqual([page]);
}, 60_000);

test('an archive truncated at any length is refused', async () => {
  const archive = await buildArchive();
  for (let length = 0; length < archive.length; length++) {
    await expect(readAll(archive.subarray(0, length))).rejects.toBeInstanceOf(BackupError);
  }
});

test('a changed byte anywhere is refused or leaves the contents unchanged', async () => {
  const archive = await buildArchive();
  const expected = await readAll(archive);
  for (let index = 0; index < archive.length; index++) {
    const changed = archive.map((byte, byteIndex) => (byteIndex === index ? byte ^ 1 : byte));
    const result = await readAll(changed).catch((error) => (error instanceof BackupError ? expected : error));
    expect(result).toEqual(expected);
  }
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a CSV file', strToU8('sku,category,cost_price\nP1,material,12.50\n')],
  ['another zip', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
])('%s is refused as foreign', async (_name, bytes) => {
  await expect(openBytes(bytes)).rejects.toMatchObject({ fault: 'foreign' });
});

test.each([{ formatVersion: 2, contents: 'changed' }, { schemaVersion: 2 }])(
  'a manifest with %j is refused as newer',
  async (versions) => {
    await expect(openBytes(await buildArchive({ versions }))).rejects.toMatchObject({ fault: 'newer' });
  },
);

test.each([
  '../outside.jpg',
  'visits/../../outside.jpg',
  'visits/%2e%2E/SQLite/lineset.db',
  'visits/1/..\\..\\outside.jpg',
  'visits/..%2Foutside.jpg',
  '/visits/1/photo.jpg',
  'visits/',
  'SQLite/lineset.db',
])('the path %s is refused', async (path) => {
  await expect(openBytes(await buildArchive({ path }))).rejects.toMatchObject({ fault: 'unsafe_path' });
});
