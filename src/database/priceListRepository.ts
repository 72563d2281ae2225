import { and, getTableColumns, gt, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { ColumnMapping } from '../domain/prices/import/mapping';
import { isCalculatedItem } from '../domain/prices/itemRoles';
import {
  emptyPriceLinks,
  type ParsedPriceList,
  type PriceItem,
  type PriceItemFilter,
  type PriceLinks,
  type PriceListSummary,
  type RowError,
} from '../domain/prices/types';
import { normalizeBrand, normalizeSearchText } from '../domain/text';
import type { Database, Queries } from './database';
import { readValue, writeValue } from './keyValueRepository';
import { priceErrors, priceItems } from './schema/prices';
import { settings } from './schema/settings';

/** Rows per statement. It bounds the time between two frames. */
const BATCH_SIZE = 500;

export interface PriceListState {
  summary: PriceListSummary | null;
  links: PriceLinks;
}

export interface SavedMapping {
  mapping: ColumnMapping;
  /** `false` while the installer is still editing it. */
  isConfirmed: boolean;
}

export async function readPriceListState(queries: Queries): Promise<PriceListState> {
  return {
    summary: await readValue<PriceListSummary>(queries, settings, 'priceList'),
    links: (await readValue<PriceLinks>(queries, settings, 'priceLinks')) ?? emptyPriceLinks,
  };
}

/** Binds `rows` as one JSON parameter, since building a statement with thousands of parameters is slow. */
async function insertRows<Table extends SQLiteTable>(
  queries: Queries,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const values = Object.keys(getTableColumns(table)).map((name) => sql`value ->> ${name}`);
  await queries
    .insert(table)
    .select(sql`SELECT ${sql.join(values, sql`, `)} FROM json_each(${JSON.stringify(rows)})`);
}

function toRow(item: PriceItem, position: number): typeof priceItems.$inferSelect {
  return {
    position,
    sku: item.sku,
    category: item.category,
    brandKey: normalizeBrand(item.brand ?? ''),
    isCalculated: isCalculatedItem(item),
    searchText: normalizeSearchText([item.sku, item.description, item.brand, item.series].join(' ')),
    item,
  };
}

/** One transaction. If `onProgress` throws, as it does to cancel, the previous list stays whole. */
export function replacePriceList(
  database: Database,
  { items, errors }: ParsedPriceList,
  details: Omit<PriceListSummary, 'version' | 'linksRevision'>,
  onProgress?: (fraction: number) => void,
): Promise<PriceListSummary> {
  return database.write(async (queries) => {
    const previous = (await readPriceListState(queries)).summary;
    await queries.delete(priceItems);
    await queries.delete(priceErrors);
    for (let start = 0; start < errors.length; start += BATCH_SIZE) {
      await insertRows(queries, priceErrors, errors.slice(start, start + BATCH_SIZE));
    }
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
      const rows = items.slice(start, start + BATCH_SIZE).map((item, index) => toRow(item, start + index));
      await insertRows(queries, priceItems, rows);
      onProgress?.((start + rows.length) / items.length);
    }
    const summary = { ...details, version: (previous?.version ?? 0) + 1, linksRevision: 0 };
    await writeValue(queries, settings, 'priceList', summary);
    return summary;
  });
}

export function updatePriceLinks(
  database: Database,
  update: (links: PriceLinks) => PriceLinks,
): Promise<PriceListState> {
  return database.write(async (queries) => {
    const previous = await readPriceListState(queries);
    const links = update(previous.links);
    const summary = previous.summary && {
      ...previous.summary,
      linksRevision: previous.summary.linksRevision + 1,
    };
    await writeValue(queries, settings, 'priceLinks', links);
    await writeValue(queries, settings, 'priceList', summary);
    return { summary, links };
  });
}

/** Every row that meets `condition`, in file order, read in batches. */
export async function readPriceItems(queries: Queries, condition?: SQL): Promise<PriceItem[]> {
  const items: PriceItem[] = [];
  for (let lastPosition: number | undefined = -1; lastPosition !== undefined;) {
    const rows: { position: number; item: PriceItem }[] = await queries
      .select({ position: priceItems.position, item: priceItems.item })
      .from(priceItems)
      .where(and(gt(priceItems.position, lastPosition), condition))
      .orderBy(priceItems.position)
      .limit(BATCH_SIZE);
    items.push(...rows.map((row) => row.item));
    lastPosition = rows[BATCH_SIZE - 1]?.position;
  }
  return items;
}

export function loadAllPriceItems(database: Database): Promise<PriceItem[]> {
  return database.read((queries) => readPriceItems(queries));
}

export function loadNonEquipmentItems(database: Database): Promise<PriceItem[]> {
  return database.read((queries) => readPriceItems(queries, ne(priceItems.category, 'equipment')));
}

export function findPriceItems(database: Database, skus: string[]): Promise<PriceItem[]> {
  return database.read((queries) => readPriceItems(queries, inArray(priceItems.sku, skus)));
}

/** In file order. Every word of `searchText` must occur in the SKU, description, brand or series. */
export async function searchPriceItems(
  database: Database,
  { searchText, categories }: PriceItemFilter,
  page: { offset: number; limit: number },
): Promise<PriceItem[]> {
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
  const wordConditions = words.map((word) => sql`instr(${priceItems.searchText}, ${word}) > 0`);
  const rows = await database.read((queries) =>
    queries
      .select({ item: priceItems.item })
      .from(priceItems)
      .where(and(...wordConditions, inArray(priceItems.category, categories)))
      .orderBy(priceItems.position)
      .limit(page.limit)
      .offset(page.offset),
  );
  return rows.map((row) => row.item);
}

export function loadPriceErrors(database: Database): Promise<RowError[]> {
  return database.read((queries) => queries.select().from(priceErrors).orderBy(priceErrors.row));
}

export function loadMapping(database: Database, layoutKey: string): Promise<SavedMapping | null> {
  return database.read((queries) => readValue<SavedMapping>(queries, settings, `priceMapping/${layoutKey}`));
}

export function saveMapping(database: Database, layoutKey: string, saved: SavedMapping): Promise<void> {
  return database.write((queries) => writeValue(queries, settings, `priceMapping/${layoutKey}`, saved));
}
