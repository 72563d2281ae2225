import type { SqlConnection } from '../../src/services/sql';
import type { TestServices } from './createTestServices';

/** `error`: one operation fails. `kill`: so does every later one, as if the process had ended there. */
export type FaultMode = 'error' | 'kill';

export interface FaultInjector {
  /** The same phone, with failing database writes and file operations. */
  services: TestServices;
  /** Starts counting operations, and fails the one at `operationIndex`. */
  arm(operationIndex: number, mode: FaultMode): void;
  /** The operations attempted since `arm`. */
  operationNames: string[];
  /** Frees the open connection, which sql.js otherwise keeps for the whole test file. */
  closeDatabase(): Promise<void>;
}

/** Reads and pragmas write nothing, and SQLite itself rolls back the transaction of a killed process. */
const UNFAILING_STATEMENT = /^\s*(select|pragma|rollback)\b/i;
const synchronousMethods = ['getUri', 'getFileName', 'listTemporaryUris', 'seek'];

export function createFaultInjector(services: TestServices): FaultInjector {
  const operationNames: string[] = [];
  let openConnection: SqlConnection | undefined;
  let fault: { operationIndex: number; mode: FaultMode } | null = null;

  function attemptOperation(name: string): void {
    if (!fault) return;
    const index = operationNames.push(name) - 1;
    if (index === fault.operationIndex || (index > fault.operationIndex && fault.mode === 'kill')) {
      throw new Error(`Injected fault at operation ${index}: ${name}`);
    }
  }

  /** Wraps the storage, and the readers and writers that it opens. */
  function wrapFileMethods<Target extends object>(target: Target): Target {
    const entries = Object.entries(target).map(([name, member]) => {
      if (typeof member !== 'function' || synchronousMethods.includes(name)) return [name, member];
      const wrapped = async (...parameters: unknown[]) => {
        attemptOperation(name);
        const result = await member(...parameters);
        return name.startsWith('open') ? wrapFileMethods(result) : result;
      };
      return [name, wrapped];
    });
    return Object.fromEntries(entries);
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    openConnection = connection;
    async function attemptStatement(sql: string): Promise<void> {
      if (!UNFAILING_STATEMENT.test(sql)) attemptOperation(sql.trim().slice(0, 50));
    }
    return {
      execute: (sql) => attemptStatement(sql).then(() => connection.execute(sql)),
      query: (sql, parameters) => attemptStatement(sql).then(() => connection.query(sql, parameters)),
      close: () => connection.close(),
    };
  }

  return {
    operationNames,
    arm: (operationIndex, mode) => void (fault = { operationIndex, mode }),
    closeDatabase: async () => openConnection?.close(),
    services: {
      ...services,
      files: wrapFileMethods(services.files),
      openDatabase: async () => wrapConnection(await services.openDatabase()),
    },
  };
}
