import type { SqlConnection } from '../../src/services/sql';
import { simulateDelay, type SettingsStore } from './settings';

const WRITE_STATEMENT = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;
const READ_STATEMENT = /^\s*select\b/i;
const VERSION_QUERY = /^PRAGMA user_version$/i;
const NEWER_SCHEMA_VERSION = 999;

/** Makes `connection` simulate `appFault`, `isDiskFull` and `delayMs`. */
export function applyDatabaseSettings(connection: SqlConnection, settings: SettingsStore): SqlConnection {
  async function simulateConditions(sql: string): Promise<void> {
    if (settings.getState().appFault === 'database') throw new Error('Error code 10: disk I/O error');
    if (READ_STATEMENT.test(sql)) await simulateDelay(settings);
    if (WRITE_STATEMENT.test(sql) && settings.getState().isDiskFull) {
      throw new Error('Error code 13: database or disk is full');
    }
  }

  return {
    async execute(sql) {
      await simulateConditions(sql);
      return connection.execute(sql);
    },
    async query(sql, parameters) {
      await simulateConditions(sql);
      if (settings.getState().appFault === 'newer_database' && VERSION_QUERY.test(sql))
        return [[NEWER_SCHEMA_VERSION]];
      return connection.query(sql, parameters);
    },
    close: () => connection.close(),
  };
}
