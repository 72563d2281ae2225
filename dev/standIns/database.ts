import type { SqlConnection } from '../../src/services/sql';
import { simulateDelay, type SettingsStore } from './settings';

const WRITE_STATEMENT = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;
const READ_STATEMENT = /^\s*select\b/i;

/** Makes `connection` simulate `isDiskFull` and `delayMs`. */
export function applyDatabaseSettings(connection: SqlConnection, settings: SettingsStore): SqlConnection {
  async function simulateConditions(sql: string): Promise<void> {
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
      return connection.query(sql, parameters);
    },
    close: () => connection.close(),
  };
}
