/** Writes the database and backup fixtures of the current schema version. See docs/data.md. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { SCHEMA_VERSION } from '../../src/database/migrate';
import { createTestServices } from '../testing/createTestServices';
import {
  createBackupBytes,
  exportDatabaseBytes,
  describeVisits,
  populateInstallation,
} from '../testing/installation';

async function buildFixtures(): Promise<void> {
  const directory = `dev/fixtures/data/schema-${SCHEMA_VERSION}`;
  const services = createTestServices();
  await populateInstallation(services);
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${directory}/database.sqlite`, await exportDatabaseBytes(services));
  writeFileSync(`${directory}/backup.zip`, await createBackupBytes(services));
  writeFileSync(`${directory}/expected.json`, `${JSON.stringify(await describeVisits(services), null, 2)}\n`);
}

void buildFixtures();
