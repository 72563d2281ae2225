import type { SqlConnection } from '../../src/services/sql';
import { openSqlJsConnection, type SqlJsConnection } from './sqlJsConnection';

export interface TestDatabase {
  /** Opens what the previous connection had committed, as a restarted app does. */
  open(): Promise<SqlConnection>;
  /** The database file that the next `open` reads. */
  setBytes(bytes: Uint8Array): void;
}

function exportCommittedBytes(connection: SqlJsConnection): Uint8Array {
  // sql.js runs the statement synchronously, and rejects it when no transaction is open.
  connection.execute('ROLLBACK').catch(() => undefined);
  return connection.exportBytes();
}

export function createTestDatabase(): TestDatabase {
  let readBytes: () => Uint8Array | undefined = () => undefined;

  function setBytes(bytes: Uint8Array): void {
    readBytes = () => bytes;
  }

  return {
    setBytes,
    async open() {
      const connection = await openSqlJsConnection(readBytes());
      readBytes = () => exportCommittedBytes(connection);
      return {
        ...connection,
        close() {
          setBytes(exportCommittedBytes(connection));
          return connection.close();
        },
      };
    },
  };
}
