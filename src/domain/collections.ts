interface Identified {
  id: string;
}

/** Replaces the item with `id` and keeps the identity of every other item. */
export function updateById<T extends Identified>(
  items: readonly T[],
  id: string,
  update: (item: T) => T,
): T[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function removeById<T extends Identified>(items: readonly T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

/** Groups keep the order of their first item. */
export function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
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

export function omitKey<Value>(record: Readonly<Record<string, Value>>, key: string): Record<string, Value> {
  const { [key]: omitted, ...remaining } = record;
  return remaining;
}
