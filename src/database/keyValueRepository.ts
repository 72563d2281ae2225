import { eq } from 'drizzle-orm';

import type { Queries } from './database';
import type { deviceState, settings } from './schema/settings';

type KeyValueTable = typeof settings | typeof deviceState;

/** Resolves to the value that `writeValue` stored under `key`, or to `null`. */
export async function readValue<T>(queries: Queries, table: KeyValueTable, key: string): Promise<T | null> {
  const row = await queries.select({ value: table.value }).from(table).where(eq(table.key, key)).get();
  return row ? (JSON.parse(row.value) as T) : null;
}

export async function writeValue(
  queries: Queries,
  table: KeyValueTable,
  key: string,
  value: unknown,
): Promise<void> {
  const json = JSON.stringify(value);
  await queries
    .insert(table)
    .values({ key, value: json })
    .onConflictDoUpdate({ target: table.key, set: { value: json } });
}
