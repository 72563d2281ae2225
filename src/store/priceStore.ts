import { createStore, type StoreApi } from 'zustand/vanilla';

import { ensurePriceBook, prunePriceBooks } from '../database/priceBookRepository';
import {
  findPriceItems,
  loadAllPriceItems,
  loadNonEquipmentItems,
  loadPriceErrors,
  type PriceListState,
  readPriceListState,
  replacePriceList,
  searchPriceItems,
  updatePriceLinks,
} from '../database/priceListRepository';
import { getEquipmentRange } from '../domain/prices/equipmentRange';
import { exportPriceList } from '../domain/prices/exportPriceList';
import { createStarterPriceList, STARTER_FILE_NAME } from '../domain/prices/starterPriceList';
import { type LinkSuggestions, suggestLinks } from '../domain/prices/suggestLinks';
import type {
  ParsedPriceList,
  PriceBook,
  PriceItem,
  PriceItemFilter,
  PriceLinks,
  PriceListContent,
  RowError,
} from '../domain/prices/types';
import { EXPORTS_DIRECTORY } from '../domain/visit/filePaths';
import type { CoreDependencies } from './createStores';
import { createPriceImport, type PriceImport } from './priceImport';
import { runInSlices } from './runInSlices';

export interface LinkCandidates {
  /** Every row that is not equipment. */
  items: PriceItem[];
  suggestions: LinkSuggestions;
}

/** `summary` is `null` until a list is imported. The rows stay in the database. */
export interface PriceState extends PriceListState {
  /** Starts one pass through the import screens. */
  createImport: () => PriceImport;
  /** Replaces the list atomically. `onProgress` can throw to cancel. */
  replaceList: (
    fileName: string,
    list: ParsedPriceList,
    onProgress?: (fraction: number) => void,
  ) => Promise<void>;
  updateLinks: (update: (links: PriceLinks) => PriceLinks) => Promise<void>;
  /** The stored book for the current list, links and company settings. */
  getCurrentBook: (brand: string) => Promise<PriceBook>;
  /** The current rows with these SKUs. An unknown SKU is left out. */
  findItems: (skus: string[]) => Promise<PriceItem[]>;
  searchItems: (filter: PriceItemFilter, page: { offset: number; limit: number }) => Promise<PriceItem[]>;
  loadContent: () => Promise<PriceListContent | null>;
  loadErrors: () => Promise<RowError[]>;
  loadLinkCandidates: () => Promise<LinkCandidates>;
  shareCurrentList: () => Promise<void>;
  shareStarterList: () => Promise<void>;
}

export type PriceStore = StoreApi<PriceState>;

export async function createPriceStore(dependencies: CoreDependencies): Promise<PriceStore> {
  const { services, database, writes, company } = dependencies;
  const { runEdit } = writes.getState();
  // A failed prune is repeated at the next start, and must not stop this one.
  await Promise.allSettled([prunePriceBooks(database)]);
  const storedState = await database.read(readPriceListState);

  async function shareList(fileName: string, content: PriceListContent): Promise<void> {
    const path = `${EXPORTS_DIRECTORY}/${fileName}`;
    await services.files.write(path, exportPriceList(content));
    await services.sharer.shareFile(services.files.getUri(path), 'text/csv');
  }

  return createStore<PriceState>((set, get) => ({
    ...storedState,

    createImport: () => createPriceImport(dependencies, get),

    replaceList: (fileName, list, onProgress) =>
      runEdit(async () => {
        const details = {
          ...getEquipmentRange(list.items),
          id: services.createId(),
          fileName,
          importedAt: services.clock.getTime(),
          itemCount: list.items.length,
          errorCount: list.errors.length,
          markupRules: list.markupRules,
        };
        set({ summary: await replacePriceList(database, list, details, onProgress) });
      }),

    updateLinks: (update) => runEdit(async () => set(await updatePriceLinks(database, update))),

    getCurrentBook: (brand) => ensurePriceBook(database, company.getState().company, brand),

    findItems: (skus) => findPriceItems(database, skus),

    searchItems: (filter, page) => searchPriceItems(database, filter, page),

    async loadContent() {
      const { summary } = get();
      return summary && { items: await loadAllPriceItems(database), markupRules: summary.markupRules };
    },

    loadErrors: () => loadPriceErrors(database),

    async loadLinkCandidates() {
      const items = await loadNonEquipmentItems(database);
      return { items, suggestions: await runInSlices(suggestLinks(items, get().summary?.brands ?? [])) };
    },

    async shareCurrentList() {
      const content = await get().loadContent();
      if (content) await shareList(`Price list version ${get().summary?.version}.csv`, content);
    },

    shareStarterList: () => shareList(STARTER_FILE_NAME, createStarterPriceList()),
  }));
}
