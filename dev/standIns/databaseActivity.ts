import type { SqlConnection } from '../../src/services/sql';

const IDLE_INTERVAL_MS = 100;

export interface DatabaseActivity {
  /** Counts the statements of `connection`. */
  track(connection: SqlConnection): SqlConnection;
  /** Resolves once no statement has been running for `IDLE_INTERVAL_MS`. */
  waitUntilIdle(): Promise<void>;
}

export function createDatabaseActivity(): DatabaseActivity {
  let startedCount = 0;
  let finishedCount = 0;

  function countStatement<Result>(statement: Promise<Result>): Promise<Result> {
    startedCount += 1;
    return statement.finally(() => (finishedCount += 1));
  }

  return {
    track: (connection) => ({
      execute: (sql) => countStatement(connection.execute(sql)),
      query: (sql, parameters) => countStatement(connection.query(sql, parameters)),
      close: () => connection.close(),
    }),
    async waitUntilIdle() {
      let previousFinishedCount: number;
      do {
        previousFinishedCount = finishedCount;
        await new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS));
      } while (startedCount !== previousFinishedCount);
    },
  };
}
