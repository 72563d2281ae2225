import { and, eq, inArray } from 'drizzle-orm';

import type { Queries } from './database';
import type { CollectionTable } from './schema/visits';

export async function readCollection<Item>(
  queries: Queries,
  table: CollectionTable<Item>,
  visitId: string,
): Promise<Item[]> {
  const rows = await queries
    .select({ item: table.item })
    .from(table)
    .where(eq(table.visitId, visitId))
    .orderBy(table.position);
  return rows.map((row) => row.item);
}

/** Writes the difference between `savedItems` and `items`. Items are immutable, so identity shows a change. */
export async function writeCollection<Item extends { id: string }>(
  queries: Queries,
  table: CollectionTable<Item>,
  visitId: string,
  items: Item[],
  savedItems: Item[] = [],
): Promise<void> {
  if (items === savedItems) return;
  const ids = new Set(items.map((item) => item.id));
  const removedIds = savedItems.map((item) => item.id).filter((id) => !ids.has(id));
  if (removedIds.length > 0) {
    await queries.delete(table).where(and(eq(table.visitId, visitId), inArray(table.id, removedIds)));
  }
  for (const [position, item] of items.entries()) {
    if (item === savedItems[position]) continue;
    await queries
      .insert(table)
      .values({ visitId, id: item.id, position, item })
      .onConflictDoUpdate({ target: [table.visitId, table.id], set: { position, item } });
  }
}
