import type { SqlConnection } from '../services/sql';
import bundledMigrations from './migrations.json';
import { runTransaction } from './transaction';

/** The `PRAGMA user_version` of a fully migrated database. */
export const SCHEMA_VERSION = bundledMigrations.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}

/** Applies the pending migrations in one transaction. Writes nothing to a database from a newer release. */
export async function migrate(
  connection: SqlConnection,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;

  // A migration that rebuilds a table drops the old one, which would cascade to its child rows.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await runTransaction(connection, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) await connection.execute(statement);
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
