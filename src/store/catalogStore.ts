import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../database/database';
import { loadPriceBook } from '../database/priceBookRepository';
import type { PriceBook } from '../domain/prices/types';
import { indexPriceBook, type PriceCatalog } from '../domain/quote/priceCatalog';

export interface CatalogState {
  /** The indexed price books in memory, by price book ID. */
  catalogs: ReadonlyMap<string, PriceCatalog>;
  /** Indexes `book`, once. */
  addCatalog: (book: PriceBook) => PriceCatalog;
  /** Reads and indexes the stored books that are not in memory yet. */
  loadCatalogs: (bookIds: string[]) => Promise<void>;
}

export type CatalogStore = StoreApi<CatalogState>;

export function createCatalogStore(database: Database): CatalogStore {
  return createStore<CatalogState>((set, get) => ({
    catalogs: new Map(),

    addCatalog(book) {
      const existing = get().catalogs.get(book.id);
      if (existing) return existing;
      const catalog = indexPriceBook(book);
      set({ catalogs: new Map(get().catalogs).set(book.id, catalog) });
      return catalog;
    },

    async loadCatalogs(bookIds) {
      for (const bookId of bookIds) {
        if (!get().catalogs.has(bookId)) get().addCatalog(await loadPriceBook(database, bookId));
      }
    },
  }));
}
