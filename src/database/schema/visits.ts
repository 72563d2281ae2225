import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Drawing, Photo } from '../../domain/media/types';
import type { QuoteVariant } from '../../domain/quote/types';
import type { QuoteRevision, StoredDocument, VisitEvent } from '../../domain/sales/types';
import type { Note, Room, System } from '../../domain/survey/types';
import type { Visit, VisitStatus } from '../../domain/visit/types';
import { priceBooks } from './prices';

export const visits = sqliteTable('visits', {
  id: text('id').primaryKey(),
  customerName: text('customer_name').notNull(),
  customerPhone: text('customer_phone').notNull(),
  customerEmail: text('customer_email').notNull(),
  siteAddress: text('site_address').notNull(),
  visitDate: text('visit_date').notNull(),
  requirements: text('requirements').notNull(),
  location: text('location', { mode: 'json' }).$type<Visit['location']>(),
  materialEdits: text('material_edits', { mode: 'json' }).$type<Visit['materialEdits']>().notNull(),
  quoteNumber: integer('quote_number'),
  includesOptions: integer('includes_options', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

function defineVisitId() {
  return text('visit_id')
    .notNull()
    .references(() => visits.id, { onDelete: 'cascade' });
}

/** Derived from the visit on every save, for Home. */
export const visitSummaries = sqliteTable(
  'visit_summaries',
  {
    id: defineVisitId().primaryKey(),
    customerName: text('customer_name').notNull(),
    siteAddress: text('site_address').notNull(),
    visitDate: text('visit_date').notNull(),
    createdAt: integer('created_at').notNull(),
    status: text('status').$type<VisitStatus>().notNull(),
    jobDescription: text('job_description').notNull(),
    currency: text('currency'),
    minTotalMinor: integer('min_total_minor'),
    maxTotalMinor: integer('max_total_minor'),
    validUntil: text('valid_until'),
    acceptedAt: integer('accepted_at'),
    searchText: text('search_text').notNull(),
  },
  (table) => [
    index('visit_summaries_by_date').on(table.visitDate, table.createdAt),
    index('visit_summaries_by_status').on(table.status, table.visitDate, table.createdAt),
    index('visit_summaries_by_acceptance').on(table.acceptedAt),
  ],
);

/** One row per item of an ordered collection of the visit. */
function defineCollectionTable<Item>(name: string) {
  return sqliteTable(
    name,
    {
      visitId: defineVisitId(),
      id: text('id').notNull(),
      position: integer('position').notNull(),
      item: text('item', { mode: 'json' }).$type<Item>().notNull(),
    },
    (table) => [primaryKey({ columns: [table.visitId, table.id] })],
  );
}

export type CollectionTable<Item> = ReturnType<typeof defineCollectionTable<Item>>;

export const rooms = defineCollectionTable<Room>('rooms');
export const systems = defineCollectionTable<System>('systems');
export const notes = defineCollectionTable<Note>('notes');
export const photos = defineCollectionTable<Photo>('photos');
export const drawings = defineCollectionTable<Drawing>('drawings');
export const variants = defineCollectionTable<QuoteVariant>('variants');
export const revisions = defineCollectionTable<QuoteRevision>('revisions');
export const documents = defineCollectionTable<StoredDocument>('documents');
export const events = defineCollectionTable<VisitEvent>('events');

/** The files that a visit references, derived on every save. */
export const visitFiles = sqliteTable(
  'visit_files',
  { visitId: defineVisitId(), path: text('path').notNull() },
  (table) => [
    primaryKey({ columns: [table.visitId, table.path] }),
    index('visit_files_by_path').on(table.path),
  ],
);

/** The price books that a visit's variants reference, derived on every save. */
export const visitPriceBooks = sqliteTable(
  'visit_price_books',
  {
    visitId: defineVisitId(),
    priceBookId: text('price_book_id')
      .notNull()
      .references(() => priceBooks.id),
  },
  (table) => [
    primaryKey({ columns: [table.visitId, table.priceBookId] }),
    index('visit_price_books_by_book').on(table.priceBookId),
  ],
);
