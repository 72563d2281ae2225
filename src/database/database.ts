import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '../services/sql';
import { migrate } from './migrate';
import { runTransaction } from './transaction';

export type Queries = SqliteRemoteDatabase;

/** Tasks run one at a time in call order, so a task must not call `read` or `write` itself. */
export interface Database {
  read<T>(task: (queries: Queries) => Promise<T>): Promise<T>;
  /** Runs `task` in a transaction. */
  write<T>(task: (queries: Queries) => Promise<T>): Promise<T>;
  /** Runs `task` outside a transaction, for work that changes the schema or a pragma. */
  withConnection<T>(task: (connection: SqlConnection, queries: Queries) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** Migrates and configures `connection`. On failure it closes the connection and leaves the data as it was. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    await migrate(connection);
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const queries = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.query(sql, parameters);
    // The proxy driver expects the row itself for `get`, and `undefined` when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(queries)),
    write: (task) => mutex.runExclusive(() => runTransaction(connection, () => task(queries))),
    withConnection: (task) => mutex.runExclusive(() => task(connection, queries)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
