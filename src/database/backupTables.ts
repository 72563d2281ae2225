/** Reads and writes whole tables by name, so that a backup needs no change when the schema does. */
import { getTableName } from 'drizzle-orm';

import { BackupError } from '../domain/backup/backupError';
import type { TablePage } from '../domain/backup/format';
import type { SqlConnection } from '../services/sql';
import { deviceState, unsweptDirectories } from './schema/settings';

const MAX_PAGE_ROW_COUNT = 500;
const MAX_PAGE_CHARACTER_COUNT = 1_000_000;

/** These describe the installation, not the installer's work. */
const localTables: string[] = [getTableName(deviceState), getTableName(unsweptDirectories)];

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

export async function queryColumn(connection: SqlConnection, sql: string): Promise<string[]> {
  return (await connection.query(sql, [])).map(([value]) => String(value));
}

export function listTables(connection: SqlConnection): Promise<string[]> {
  return queryColumn(
    connection,
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`,
  );
}

export async function listArchivedTables(connection: SqlConnection): Promise<string[]> {
  return (await listTables(connection)).filter((table) => !localTables.includes(table));
}

/** `rowSizes` holds `[rowid, characterCount]` pairs. A page has at least one row, however large. */
function countPageRows(rowSizes: unknown[][]): number {
  let characterCount = 0;
  const lastIndex = rowSizes.findIndex(
    ([, size]) => (characterCount += Number(size)) >= MAX_PAGE_CHARACTER_COUNT,
  );
  return lastIndex === -1 ? rowSizes.length : lastIndex + 1;
}

/** Passes every row of `table` to `handlePage`, in pages of bounded size. */
export async function readTablePages(
  connection: SqlConnection,
  table: string,
  handlePage: (page: TablePage) => Promise<void> | void,
): Promise<void> {
  const columnRows = await connection.query('SELECT name FROM pragma_table_info(?)', [table]);
  const columns = columnRows.map(([name]) => String(name));
  const quotedColumns = columns.map(quoteIdentifier);
  const rowSize = quotedColumns.map((column) => `ifnull(length(${column}), 0)`).join(' + ');
  const range = `FROM ${quoteIdentifier(table)} WHERE rowid > ? ORDER BY rowid LIMIT ?`;

  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const rowSizes = await connection.query(`SELECT rowid, ${rowSize} ${range}`, [
      lastRowId,
      MAX_PAGE_ROW_COUNT,
    ]);
    if (rowSizes.length === 0) return;
    const rowCount = countPageRows(rowSizes);
    const rows = await connection.query(`SELECT ${quotedColumns.join(', ')} ${range}`, [lastRowId, rowCount]);
    await handlePage({ table, columns, rows });
    lastRowId = Number(rowSizes[rowCount - 1]?.[0]);
  }
}

export async function insertTablePage(
  connection: SqlConnection,
  { table, columns, rows }: TablePage,
): Promise<void> {
  if (rows.some((row) => row.length !== columns.length)) {
    throw new BackupError('damaged', `a row of table=${table} does not have ${columns.length} values`);
  }
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  await connection.query(
    `INSERT INTO ${quoteIdentifier(table)} (${columns.map(quoteIdentifier).join(', ')})
     VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flat(),
  );
}
