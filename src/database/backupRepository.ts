import { count } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ArchiveWriter } from '../domain/backup/archiveWriter';
import { FORMAT_VERSION } from '../domain/backup/format';
import type { CompanyProfile } from '../domain/company/types';
import { listArchivedTables, readTablePages } from './backupTables';
import type { Database, Queries } from './database';
import { readValue, writeValue } from './keyValueRepository';
import { SCHEMA_VERSION } from './migrate';
import { readLastQuoteNumber } from './quoteNumberRepository';
import { priceItems } from './schema/prices';
import { deviceState, settings } from './schema/settings';
import { documents, drawings, photos, visitFiles, visits } from './schema/visits';

export function loadLastBackupTime(database: Database): Promise<number | null> {
  return database.read((queries) => readValue<number>(queries, deviceState, 'lastBackupAt'));
}

export function saveLastBackupTime(database: Database, time: number): Promise<void> {
  return database.write((queries) => writeValue(queries, deviceState, 'lastBackupAt', time));
}

async function countRows(queries: Queries, table: SQLiteTable): Promise<number> {
  return (await queries.select({ rowCount: count() }).from(table).get())?.rowCount ?? 0;
}

/**
 * Adds the manifest and every table to `archive`, with no write in between, and resolves to the paths
 * of the files that those rows reference. `onPage` is awaited after each page.
 */
export function archiveDatabase(
  database: Database,
  archive: ArchiveWriter,
  createdAt: number,
  onPage: () => Promise<void>,
): Promise<string[]> {
  return database.withConnection(async (connection, queries) => {
    const company = await readValue<CompanyProfile>(queries, settings, 'company');
    await archive.addManifest({
      formatVersion: FORMAT_VERSION,
      schemaVersion: SCHEMA_VERSION,
      createdAt,
      lastQuoteNumber: await readLastQuoteNumber(queries),
      contents: {
        companyName: company?.name ?? '',
        visitCount: await countRows(queries, visits),
        photoCount: await countRows(queries, photos),
        drawingCount: await countRows(queries, drawings),
        documentCount: await countRows(queries, documents),
        priceItemCount: await countRows(queries, priceItems),
      },
    });
    for (const table of await listArchivedTables(connection)) {
      await readTablePages(connection, table, async (page) => {
        await archive.addPage(page);
        await onPage();
      });
    }
    const paths = (await queries.select({ path: visitFiles.path }).from(visitFiles)).map((row) => row.path);
    return [...new Set(company?.logoPath ? [company.logoPath, ...paths] : paths)];
  });
}
