export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and resolves to its rows as arrays in column order. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
