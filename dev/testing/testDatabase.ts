import type { SqlConnection } from '../../src/services/sql';
import { openSqlJsConnection } from './sqlJsConnection';

export interface TestDatabase {
  /** Opens what the previous connection had committed, as a restarted app does. */
  open(): Promise<SqlConnection>;
  /** The database file that the next `open` reads. */
  setBytes(bytes: Uint8Array): void;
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
      readBytes = () => connection.exportBytes();
      return {
        ...connection,
        close() {
          setBytes(connection.exportBytes());
          return connection.close();
        },
      };
    },
  };
}
