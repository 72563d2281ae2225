import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { drafts } from './schema/settings';

/** Resolves to each draft's JSON text by key. Parsing is left to the reader, since a draft may be damaged. */
export async function loadDrafts(database: Database): Promise<Map<string, string>> {
  const rows = await database.read((queries) => queries.select().from(drafts));
  return new Map(rows.map((row) => [row.key, row.value]));
}

export async function saveDraft(database: Database, key: string, json: string): Promise<void> {
  await database.write((queries) =>
    queries
      .insert(drafts)
      .values({ key, value: json })
      .onConflictDoUpdate({ target: drafts.key, set: { value: json } }),
  );
}

export async function deleteDraft(database: Database, key: string): Promise<void> {
  await database.write((queries) => queries.delete(drafts).where(eq(drafts.key, key)));
}
