import { eq, sql } from 'drizzle-orm';

import type { Database, Queries } from './database';
import { unsweptDirectories } from './schema/settings';
import { visitFiles } from './schema/visits';

/** Call before adding files to `path` or dropping their records, so that an interruption leaves no orphans. */
export async function markDirectoryUnswept(queries: Queries, path: string): Promise<void> {
  await queries.insert(unsweptDirectories).values({ path }).onConflictDoNothing();
}

export async function listUnsweptDirectories(database: Database): Promise<string[]> {
  const rows = await database.read((queries) => queries.select().from(unsweptDirectories));
  return rows.map((row) => row.path);
}

export async function markDirectorySwept(database: Database, path: string): Promise<void> {
  await database.write((queries) =>
    queries.delete(unsweptDirectories).where(eq(unsweptDirectories.path, path)),
  );
}

/** The members of `paths` that no visit references. */
export async function findUnreferencedPaths(database: Database, paths: string[]): Promise<string[]> {
  const rows = await database.read((queries) =>
    queries.values<[string]>(sql`
      select value from json_each(${JSON.stringify(paths)})
      where not exists (select 1 from ${visitFiles} where ${visitFiles.path} = value)`),
  );
  return rows.map(([path]) => path);
}
