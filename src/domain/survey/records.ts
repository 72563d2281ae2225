import { updateById } from '../collections';

interface Identified {
  id: string;
}

export function findById<T extends Identified>(items: readonly T[], id: string): T | undefined {
  return items.find((item) => item.id === id);
}

export function insertAt<T>(items: readonly T[], index: number, inserted: readonly T[]): T[] {
  return [...items.slice(0, index), ...inserted, ...items.slice(index)];
}

/** Replaces the item that has `record.id`, or appends `record`. */
export function upsertById<T extends Identified>(items: readonly T[], record: T): T[] {
  return findById(items, record.id) ? updateById(items, record.id, () => record) : [...items, record];
}

/** Inserts the item with `id` from `previousItems` at its previous index, unless `items` has it. */
export function restoreById<T extends Identified>(
  items: readonly T[],
  previousItems: readonly T[],
  id: string,
): T[] {
  const record = findById(previousItems, id);
  if (!record || findById(items, id)) return [...items];
  return insertAt(items, previousItems.indexOf(record), [record]);
}
