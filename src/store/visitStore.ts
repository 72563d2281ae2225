import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../database/database';
import { recalculateVariants } from '../domain/quote/recalculateVariants';
import { createVisit } from '../domain/visit/createVisit';
import { duplicateVisit } from '../domain/visit/duplicateVisit';
import type { Visit, VisitDetails } from '../domain/visit/types';
import type { Services } from '../services/services';
import type { CatalogStore } from './catalogStore';
import { createVisitStorage } from './visitStorage';
import type { WriteStore } from './writeStore';

export type VisitEdit = (visit: Visit) => Visit;

export interface VisitState {
  /** The visits opened since launch, including edits that are not saved yet. */
  visits: Readonly<Record<string, Visit>>;
  /** Increases after each committed write, so that lists know when to reload. */
  commitCount: number;
  /** Resolves to `null` if there is no such visit. It loads no prices. */
  openVisit: (id: string) => Promise<Visit | null>;
  /** Throws unless the visit is open. */
  getVisit: (id: string) => Visit;
  /** Loads the price books of an open visit's variants, so that the next edit recalculates at once. */
  loadVisitCatalogs: (id: string) => Promise<void>;
  /** Saves a new visit, with the survey of `sourceId` if given, and resolves to its ID. */
  addVisit: (details: VisitDetails, sourceId?: string) => Promise<string>;
  /** Applies `edit` to an open visit and recalculates at once. Resolves to whether it was saved. */
  editVisit: (id: string, edit: VisitEdit) => Promise<boolean>;
  deleteVisit: (id: string) => Promise<void>;
}

export type VisitStore = StoreApi<VisitState>;

interface Dependencies {
  services: Services;
  database: Database;
  writes: WriteStore;
  catalogs: CatalogStore;
}

export function createVisitStore({ services, database, writes, catalogs }: Dependencies): VisitStore {
  const storage = createVisitStorage(database, services.files);
  const { applyEdit, runEdit } = writes.getState();
  /** Visits edited before their price books were loaded. They are recalculated before the save. */
  const staleVisitIds = new Set<string>();

  return createStore<VisitState>((set, get) => {
    function putVisit(visit: Visit): void {
      set({ visits: { ...get().visits, [visit.id]: visit } });
    }

    function putRecalculatedVisit(visit: Visit): void {
      const loaded = catalogs.getState().catalogs;
      if (visit.variants.every((variant) => loaded.has(variant.priceBookId))) staleVisitIds.delete(visit.id);
      else staleVisitIds.add(visit.id);
      putVisit(recalculateVariants(visit, loaded));
    }

    function countCommit(): void {
      set({ commitCount: get().commitCount + 1 });
    }

    async function persistVisit(id: string): Promise<void> {
      if (staleVisitIds.has(id)) {
        await get().loadVisitCatalogs(id);
        const visit = get().visits[id];
        if (visit) putRecalculatedVisit(visit);
      }
      await storage.save(() => get().visits[id]);
      countCommit();
    }

    return {
      visits: {},
      commitCount: 0,

      async openVisit(id) {
        const stored = await storage.load(id);
        if (stored && !get().visits[id]) putVisit(stored);
        return get().visits[id] ?? null;
      },

      getVisit(id) {
        const visit = get().visits[id];
        if (!visit) throw new Error(`Visit is not open: id=${id}`);
        return visit;
      },

      loadVisitCatalogs: (id) =>
        catalogs
          .getState()
          .loadCatalogs(get().visits[id]?.variants.map((variant) => variant.priceBookId) ?? []),

      addVisit: (details, sourceId) =>
        runEdit(async () => {
          const id = services.createId();
          const createdAt = services.clock.getTime();
          const source = sourceId === undefined ? null : await get().openVisit(sourceId);
          const visit = source
            ? duplicateVisit(source, id, details, createdAt)
            : createVisit(id, details, createdAt);
          await storage.save(() => visit);
          putVisit(visit);
          countCommit();
          return id;
        }),

      editVisit(id, edit) {
        const apply = (): void => {
          const visit = get().visits[id];
          const edited = visit && edit(visit);
          if (edited && edited !== visit)
            putRecalculatedVisit({ ...edited, updatedAt: services.clock.getTime() });
        };
        return applyEdit(`visit/${id}`, apply, () => persistVisit(id));
      },

      deleteVisit: (id) =>
        runEdit(() =>
          storage.remove(id, () => {
            const { [id]: deleted, ...visits } = get().visits;
            set({ visits });
            countCommit();
          }),
        ),
    };
  });
}
