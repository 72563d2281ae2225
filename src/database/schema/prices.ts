import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PriceBook } from '../../domain/prices/types';

export const priceBooks = sqliteTable('price_books', {
  id: text('id').primaryKey(),
  book: text('book', { mode: 'json' }).$type<PriceBook>().notNull(),
});
