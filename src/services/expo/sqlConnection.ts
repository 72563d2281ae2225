import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sql';

const DATABASE_NAME = 'lineset.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
