import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/services/sql';

export interface SqlJsConnection extends SqlConnection {
  /** The database file. Must not be called during a transaction, since sql.js reopens the database. */
  exportBytes(): Uint8Array;
}

export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes?.slice());
  return {
    async execute(sql) {
      database.exec(sql);
    },
    async query(sql, parameters) {
      return (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];
    },
    async close() {
      database.close();
    },
    exportBytes() {
      const fileBytes = database.export();
      database.exec('PRAGMA foreign_keys = ON');
      return fileBytes;
    },
  };
}
