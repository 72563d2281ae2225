import type { ArchiveReader } from '../domain/backup/archiveReader';
import { BackupError } from '../domain/backup/backupError';
import { assertStoredPath } from '../domain/backup/paths';
import { getVisitDirectory, VISITS_DIRECTORY } from '../domain/visit/filePaths';
import type { SqlConnection } from '../services/sql';
import {
  insertTablePage,
  listArchivedTables,
  listTables,
  queryColumn,
  quoteIdentifier,
} from './backupTables';
import type { Database } from './database';
import { markDirectoryUnswept } from './fileRepository';
import bundledMigrations from './migrations.json';
import { raiseLastQuoteNumber } from './quoteNumberRepository';
import { deviceState } from './schema/settings';
import { runTransaction } from './transaction';

/** A record names a file in a JSON property that ends in `Path`. */
const REFERENCED_PATHS_QUERY = `
  SELECT node.value
  FROM (
    SELECT value AS json FROM settings
    UNION ALL SELECT item FROM photos
    UNION ALL SELECT item FROM drawings
    UNION ALL SELECT item FROM documents
    UNION ALL SELECT item FROM revisions
  ) AS record, json_tree(record.json) AS node
  WHERE node.key GLOB '*Path' AND node.type = 'text'
  UNION SELECT path FROM visit_files`;

async function applyMigrations(connection: SqlConnection, migrations: string[][]): Promise<void> {
  for (const statement of migrations.flat()) await connection.execute(statement);
}

async function dropTables(connection: SqlConnection): Promise<void> {
  for (const table of await listTables(connection))
    await connection.execute(`DROP TABLE ${quoteIdentifier(table)}`);
}

async function insertArchivedRows(connection: SqlConnection, archive: ArchiveReader): Promise<void> {
  const tables = await listArchivedTables(connection);
  // A migration can insert default rows, which the archive holds too.
  for (const table of tables) await connection.execute(`DELETE FROM ${quoteIdentifier(table)}`);
  for (const pageName of archive.pageNames) {
    const page = await archive.readPage(pageName);
    if (!tables.includes(page.table))
      throw new BackupError('damaged', `table=${page.table} is not restorable`);
    await insertTablePage(connection, page);
  }
}

async function verifyRestoredRows(connection: SqlConnection): Promise<void> {
  const [brokenTable] = await queryColumn(connection, 'PRAGMA foreign_key_check');
  if (brokenTable) throw new BackupError('damaged', `table=${brokenTable} violates a foreign key`);
  (await queryColumn(connection, REFERENCED_PATHS_QUERY)).forEach(assertStoredPath);
  (await queryColumn(connection, 'SELECT id FROM visits')).map(getVisitDirectory).forEach(assertStoredPath);
}

/**
 * Replaces the installer's rows with those of `archive`, in one transaction. It builds the schema that
 * the archive was made with, inserts the rows and applies the later migrations, as an app update would.
 */
export function restoreDatabase(
  database: Database,
  archive: ArchiveReader,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const { schemaVersion, lastQuoteNumber } = archive.manifest;
  return database.withConnection(async (connection, queries) => {
    // This pragma has no effect inside a transaction.
    await connection.execute('PRAGMA foreign_keys = OFF');
    try {
      await runTransaction(connection, async () => {
        const deviceRows = await queries.select().from(deviceState);
        await dropTables(connection);
        await applyMigrations(connection, migrations.slice(0, schemaVersion));
        await insertArchivedRows(connection, archive);
        await applyMigrations(connection, migrations.slice(schemaVersion));
        await verifyRestoredRows(connection);
        if (deviceRows.length > 0) await queries.insert(deviceState).values(deviceRows);
        await raiseLastQuoteNumber(queries, lastQuoteNumber);
        await markDirectoryUnswept(queries, VISITS_DIRECTORY);
      });
    } finally {
      await connection.execute('PRAGMA foreign_keys = ON');
    }
  });
}
