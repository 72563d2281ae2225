import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PriceBook, PriceCategory, PriceItem } from '../../domain/prices/types';

/** The rows of the current price list. Its summary and the installer's links are in `settings`. */
export const priceItems = sqliteTable('price_items', {
  position: integer('position').primaryKey(),
  sku: text('sku').notNull().unique(),
  category: text('category').$type<PriceCategory>().notNull(),
  /** The normalized brand, or blank. */
  brandKey: text('brand_key').notNull(),
  isCalculated: integer('is_calculated', { mode: 'boolean' }).notNull(),
  searchText: text('search_text').notNull(),
  item: text('item', { mode: 'json' }).$type<PriceItem>().notNull(),
});

/** The rows that the current list's import rejected. */
export const priceErrors = sqliteTable('price_errors', {
  row: integer('row_number').primaryKey(),
  line: integer('line_number').notNull(),
  column: text('column_name'),
  message: text('message').notNull(),
});

export const priceBooks = sqliteTable('price_books', {
  id: text('id').primaryKey(),
  book: text('book', { mode: 'json' }).$type<PriceBook>().notNull(),
});
