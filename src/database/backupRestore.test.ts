import { openSqlJsConnection } from '../../dev/testing/sqlJsConnection';
import type { ArchiveReader } from '../domain/backup/archiveReader';
import type { Manifest, TablePage } from '../domain/backup/format';
import { restoreDatabase } from './backupRestore';
import { readTablePages } from './backupTables';
import { openDatabase } from './database';
import { SCHEMA_VERSION } from './migrate';
import bundledMigrations from './migrations.json';

function createPage(table: string, record: Record<string, string | number>): TablePage {
  return { table, columns: Object.keys(record), rows: [Object.values(record)] };
}

function createVisitPage(id: string): TablePage {
  const details = {
    customer_name: 'Priya',
    customer_phone: '',
    customer_email: '',
    site_address: '',
    visit_date: '',
  };
  const state = {
    requirements: 'Quiet',
    material_edits: '{}',
    includes_options: 0,
    created_at: 0,
    updated_at: 0,
  };
  return createPage('visits', { id, ...details, ...state });
}

function createPhotoPage(visitId: string, originalPath: string): TablePage {
  return createPage('photos', {
    visit_id: visitId,
    id: 'p',
    position: 0,
    item: JSON.stringify({ originalPath }),
  });
}

function createArchive(pages: TablePage[]): ArchiveReader {
  return {
    manifest: { schemaVersion: SCHEMA_VERSION, lastQuoteNumber: 0 } as Manifest,
    pageNames: Object.keys(pages),
    filePaths: [],
    readPage: async (pageName) => pages[Number(pageName)],
    streamFile: async () => undefined,
  };
}

async function openTestDatabase() {
  const connection = await openSqlJsConnection();
  return { connection, database: await openDatabase(connection) };
}

test('rows from an older schema pass through the later migrations', async () => {
  const { connection, database } = await openTestDatabase();
  const laterMigration = [
    'ALTER TABLE visits RENAME COLUMN requirements TO brief',
    'UPDATE visits SET brief = upper(brief)',
  ];
  await restoreDatabase(database, createArchive([createVisitPage('v')]), [
    ...bundledMigrations,
    laterMigration,
  ]);
  expect(await connection.query('SELECT brief FROM visits', [])).toEqual([['QUIET']]);
});

test('deleting a visit still cascades after a restore', async () => {
  const { connection, database } = await openTestDatabase();
  await restoreDatabase(
    database,
    createArchive([createPhotoPage('v', 'visits/v/p.jpg'), createVisitPage('v')]),
  );
  await connection.execute('DELETE FROM visits');
  expect(await connection.query('SELECT * FROM photos', [])).toEqual([]);
});

test.each([
  ['a row without its parent', 'damaged', [createPhotoPage('absent', 'visits/v/p.jpg')]],
  [
    'a subscription',
    'damaged',
    [createPage('device_state', { key: 'subscription', value: '{"state":"active"}' })],
  ],
  ['an unknown table', 'damaged', [createPage('visits"; DROP TABLE visits', { id: 'v' })]],
  [
    'a photo outside app storage',
    'unsafe_path',
    [createVisitPage('v'), createPhotoPage('v', '../secret.jpg')],
  ],
  [
    'a logo outside app storage',
    'unsafe_path',
    [createPage('settings', { key: 'company', value: '{"logoPath":"SQLite/a.db"}' })],
  ],
  ['a visit whose directory is the root', 'unsafe_path', [createVisitPage('..')]],
])('an archive with %s is refused as %s and changes nothing', async (_name, fault, pages) => {
  const { connection, database } = await openTestDatabase();
  await restoreDatabase(database, createArchive([createVisitPage('kept')]));
  await expect(restoreDatabase(database, createArchive(pages))).rejects.toMatchObject({ fault });
  expect(await connection.query('SELECT id FROM visits', [])).toEqual([['kept']]);
});

test.each([
  ['many small rows', 1200, 1, [500, 500, 200]],
  ['large rows', 3, 600_000, [2, 1]],
])('%s are read in bounded pages', async (_name, rowCount, valueLength, expectedRowCounts) => {
  const { connection } = await openTestDatabase();
  for (let index = 0; index < rowCount; index++) {
    await connection.query('INSERT INTO drafts VALUES (?, ?)', [`key-${index}`, 'x'.repeat(valueLength)]);
  }
  const rowCounts: number[] = [];
  await readTablePages(connection, 'drafts', (page) => void rowCounts.push(page.rows.length));
  expect(rowCounts).toEqual(expectedRowCounts);
});
