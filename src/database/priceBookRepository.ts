import { and, eq, inArray, notExists, or } from 'drizzle-orm';

import type { PricingSettings } from '../domain/company/types';
import { listLinkedSkus } from '../domain/prices/applyLinks';
import { buildPriceBook, getPriceBookId } from '../domain/prices/priceBook';
import type { PriceBook } from '../domain/prices/types';
import { normalizeBrand } from '../domain/text';
import type { Database } from './database';
import { readPriceItems, readPriceListState } from './priceListRepository';
import { priceBooks, priceItems } from './schema/prices';
import { visitPriceBooks } from './schema/visits';

export async function loadPriceBook(database: Database, id: string): Promise<PriceBook> {
  const row = await database.read((queries) =>
    queries.select().from(priceBooks).where(eq(priceBooks.id, id)).get(),
  );
  if (!row) throw new Error(`Price book not found: id=${id}`);
  return row.book;
}

/** The book of the current list, links and `settings`. It is built and stored the first time it is needed. */
export function ensurePriceBook(
  database: Database,
  settings: PricingSettings,
  brand: string,
): Promise<PriceBook> {
  return database.write(async (queries) => {
    const { summary, links } = await readPriceListState(queries);
    if (!summary) throw new Error(`No price list to build a book from: brand=${brand}`);
    const id = getPriceBookId(summary, settings, brand);
    const stored = await queries.select().from(priceBooks).where(eq(priceBooks.id, id)).get();
    if (stored) return stored.book;

    const items = await readPriceItems(
      queries,
      or(
        and(eq(priceItems.isCalculated, true), inArray(priceItems.brandKey, ['', normalizeBrand(brand)])),
        inArray(priceItems.sku, listLinkedSkus(links)),
      ),
    );
    const book = buildPriceBook({ list: summary, items, links, settings, brand });
    await queries.insert(priceBooks).values({ id, book });
    return book;
  });
}

/** Deletes the books that no variant references. It must not run while a variant is waiting to be saved. */
export async function prunePriceBooks(database: Database): Promise<void> {
  await database.write((queries) => {
    const references = queries
      .select()
      .from(visitPriceBooks)
      .where(eq(visitPriceBooks.priceBookId, priceBooks.id));
    return queries.delete(priceBooks).where(notExists(references));
  });
}
