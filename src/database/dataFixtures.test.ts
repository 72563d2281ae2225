import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { createTestServices, type TestServices } from '../../dev/testing/createTestServices';
import { describeVisits, readStoredState, restoreBackupBytes } from '../../dev/testing/installation';
import { startSeeder } from '../../dev/testing/seedApp';
import { FILE_ENTRY_PREFIX } from '../domain/backup/format';
import { SCHEMA_VERSION } from './migrate';

jest.setTimeout(60_000);

const schemaVersions = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

function readFixture(schemaVersion: number, fileName: string): Buffer {
  return readFileSync(join(__dirname, `../../dev/fixtures/data/schema-${schemaVersion}`, fileName));
}

function readExpectedVisits(schemaVersion: number) {
  return JSON.parse(readFixture(schemaVersion, 'expected.json').toString());
}

/** The database's stored files are those in the backup of the same installation. */
async function installDatabase(schemaVersion: number): Promise<TestServices> {
  const services = createTestServices({ createId: randomUUID });
  services.database.setBytes(new Uint8Array(readFixture(schemaVersion, 'database.sqlite')));
  for (const [name, bytes] of Object.entries(unzipSync(readFixture(schemaVersion, 'backup.zip')))) {
    if (name.startsWith(FILE_ENTRY_PREFIX))
      await services.files.write(name.slice(FILE_ENTRY_PREFIX.length), bytes);
  }
  return services;
}

describe.each(schemaVersions)('schema version %d', (schemaVersion) => {
  test('the database opens with its visits and totals', async () => {
    expect(await describeVisits(await installDatabase(schemaVersion))).toEqual(
      readExpectedVisits(schemaVersion),
    );
  });

  test('the backup restores to the same rows and files as the database', async () => {
    const services = createTestServices();
    await restoreBackupBytes(services, readFixture(schemaVersion, 'backup.zip'));
    expect(await readStoredState(services)).toEqual(
      await readStoredState(await installDatabase(schemaVersion)),
    );
  });

  test('every visit recalculates to its stored totals', async () => {
    const services = await installDatabase(schemaVersion);
    const { openVisit, editVisit } = (await startSeeder(services)).stores.visits.getState();
    for (const { id } of readExpectedVisits(schemaVersion)) {
      await openVisit(id);
      expect(await editVisit(id, (visit) => structuredClone(visit))).toBe(true);
    }
    expect(await describeVisits(services)).toEqual(readExpectedVisits(schemaVersion));
  });

  test('every visit prints its full package', async () => {
    const services = await installDatabase(schemaVersion);
    const { visits, documents } = (await startSeeder(services)).stores;
    for (const { id, customerName } of readExpectedVisits(schemaVersion)) {
      await visits.getState().openVisit(id);
      await documents.getState().prepareDocument(id, 'full_package');
      expect(services.getOutbox().printedHtml.at(-1)).toContain(customerName);
    }
  });
});

test('the current fixture has a row in every table', async () => {
  const { tables } = await readStoredState(await installDatabase(SCHEMA_VERSION));
  expect(Object.keys(tables).filter((table) => tables[table].length === 0)).toEqual([]);
});
