import type { SqlConnection } from '../services/sql';

export async function runTransaction<T>(connection: SqlConnection, task: () => Promise<T>): Promise<T> {
  await connection.execute('BEGIN');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
