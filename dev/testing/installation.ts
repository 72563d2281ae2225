import { createHash } from 'node:crypto';
import { listArchivedTables, queryColumn, readTablePages } from '../../src/database/backupTables';
import type { Mark } from '../../src/domain/media/types';
import { sumBy } from '../../src/domain/numbers';
import { parsePriceList } from '../../src/domain/prices/parsePriceList';
import { listVisitFilePaths } from '../../src/domain/visit/filePaths';
import type { Stores } from '../../src/store/createStores';
import type { Seeder } from '../demo/seeder';
import { readCaseFile } from '../fixtures/quoteCases';
import type { TestServices } from './createTestServices';
import { startSeeder } from './seedApp';
import type { SqlJsConnection } from './sqlJsConnection';

/** The installer's data on one phone: rows by table, and SHA-256 digests by path. */
export interface StoredState {
  tables: Record<string, unknown[]>;
  files: Record<string, string>;
}

const marks: Mark[] = [
  {
    id: 'stroke',
    color: '#FF0000',
    kind: 'stroke',
    points: [
      [10, 10],
      [200, 120],
    ],
  },
  { id: 'label', color: '#FF0000', kind: 'text', position: [40, 60], text: 'Core here' },
];

async function addPictures({ stores }: Seeder, services: TestServices, visitId: string): Promise<void> {
  const { pickImages, importImages, savePhotoMarks, saveDrawingMarks } = stores.photos.getState();
  const view = {} as NonNullable<Parameters<typeof savePhotoMarks>[3]>;
  services.camera.queueImages({ label: 'outside wall' });
  await importImages(await pickImages({ visitId, roomId: null, systemId: null }, 'library'));
  for (const photo of stores.visits.getState().getVisit(visitId).photos) {
    await savePhotoMarks(visitId, photo.id, marks, view);
  }
  await saveDrawingMarks(visitId, services.createId(), marks, view);
}

/** Puts at least one row in every table, through the stores. Resolves to the ID of a visit with files. */
export async function populateInstallation(services: TestServices): Promise<string> {
  const seeder = await startSeeder(services);
  const { stores } = seeder;
  const priceList = Buffer.concat([readCaseFile('prices.csv'), Buffer.from('REJECTED,material,No price\n')]);
  await seeder.addCompany();
  await stores.prices.getState().replaceList('prices.csv', parsePriceList(priceList));
  const visitId = await seeder.addVisit({
    example: 'multi-split',
    details: { customerName: 'Émile Żółć' },
    edit: (visit) => ({ ...visit, notes: [{ id: 'note', kind: 'access', text: 'Side gate, 3/8" <pipe>' }] }),
    brands: ['Norvane', 'Kaldera'],
    stage: 'accepted',
  });
  await addPictures(seeder, services, visitId);
  await stores.documents.getState().prepareDocument(visitId, 'short_quote');
  stores.drafts.setDraft('new-visit', { customerName: 'Half typed' });
  await seeder.addVisit({
    example: 'single-split',
    details: { customerName: 'Marcus Bell' },
    brands: ['Kaldera'],
  });
  return visitId;
}

/** Restarts the app, which sweeps unreferenced files, and reads what is then stored. */
export async function readStoredState(services: TestServices): Promise<StoredState> {
  const connection = await services.openDatabase();
  await startSeeder({ ...services, openDatabase: async () => connection });
  const state: StoredState = { tables: {}, files: {} };
  for (const table of await listArchivedTables(connection)) {
    const rows: unknown[] = [];
    await readTablePages(connection, table, (page) => void rows.push(...page.rows));
    state.tables[table] = rows;
  }
  await connection.close();
  for (const path of await services.files.listFiles('')) {
    const bytes = await services.files.readBytes(services.files.getUri(path));
    state.files[path] = createHash('sha256').update(bytes).digest('hex');
  }
  return state;
}

export async function createBackupBytes(services: TestServices): Promise<Uint8Array> {
  const { stores } = await startSeeder(services);
  await stores.backup.getState().shareBackup();
  const sharedFile = services.getOutbox().sharedFiles.at(-1);
  if (!sharedFile) throw new Error('shareBackup shared no file');
  return sharedFile.bytes;
}

/** Picks and checks `bytes`, and dismisses the dialog that ends a later restore. */
export async function pickBackupBytes(
  stores: Stores,
  services: TestServices,
  bytes: Uint8Array,
): Promise<void> {
  stores.feedback.subscribe(({ dialog }) => dialog?.answer(true));
  services.filePicker.queueFile('Lineset backup.zip', bytes);
  await stores.backup.getState().pickBackup();
}

export async function restoreBackupBytes(services: TestServices, bytes: Uint8Array): Promise<void> {
  const { stores } = await startSeeder(services);
  await pickBackupBytes(stores, services, bytes);
  await stores.backup.getState().restoreCheckedBackup();
}

/** Restarts the app, opens every visit, and summarizes each in values that no release may change. */
export async function describeVisits(services: TestServices): Promise<object[]> {
  const visitIds = await queryColumn(await services.openDatabase(), 'SELECT id FROM visits ORDER BY id');
  const { stores } = await startSeeder(services);
  const { openVisit, getVisit } = stores.visits.getState();
  for (const visitId of visitIds) await openVisit(visitId);
  return visitIds.map(getVisit).map((visit) => ({
    id: visit.id,
    customerName: visit.customerName,
    quoteNumber: visit.quoteNumber,
    totalsMinor: Object.fromEntries(
      visit.variants.map(({ brand, result }) => [brand, result.totals.totalMinor]),
    ),
    roomCount: visit.rooms.length,
    markCount: sumBy([...visit.photos, ...visit.drawings], (canvas) => canvas.marks.length),
    revisionCount: visit.revisions.length,
    filePaths: listVisitFilePaths(visit),
  }));
}

/** The committed database file. */
export async function exportDatabaseBytes(services: TestServices): Promise<Uint8Array> {
  return ((await services.database.open()) as SqlJsConnection).exportBytes();
}
