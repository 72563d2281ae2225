import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listVisitSummaries, loadSalesTotals } from '../database/visitListRepository';
import { describeError } from '../domain/errors';
import type { VisitSummary } from '../domain/visit/types';
import { emptyVisitFilter, type SalesTotals, type VisitFilter } from '../domain/visit/visitList';
import type { CoreDependencies } from './createStores';

export const VISIT_PAGE_SIZE = 30;

interface VisitListData {
  filter: VisitFilter;
  /** The loaded pages of the visits that match `filter`. */
  summaries: VisitSummary[];
  hasNextPage: boolean;
  /** Whether any visit is stored, whatever the filter. */
  hasVisits: boolean;
  /** `null` until the first load ends. */
  totals: SalesTotals | null;
  errorMessage: string | null;
}

export interface VisitListState extends VisitListData {
  /** Reads the totals and the loaded pages again, so that the scroll position is kept. */
  reloadVisits: () => Promise<void>;
  updateFilter: (changes: Partial<VisitFilter>) => Promise<void>;
  loadNextPage: () => Promise<void>;
}

export type VisitListStore = StoreApi<VisitListState>;

/** Reads nothing until Home calls `reloadVisits`. */
export function createVisitListStore({ services, database }: CoreDependencies): VisitListStore {
  // Loads run one at a time, so each one starts from the result of the one before.
  const mutex = new Mutex();

  return createStore<VisitListState>((set, get) => {
    function runLoad(load: () => Promise<Partial<VisitListData>>): Promise<void> {
      return mutex.runExclusive(async () => {
        try {
          set({ ...(await load()), errorMessage: null });
        } catch (error) {
          set({ errorMessage: describeError(error) });
        }
      });
    }

    async function readRowsAfter(
      keptRows: VisitSummary[],
      rowCount: number,
    ): Promise<Pick<VisitListData, 'summaries' | 'hasNextPage'>> {
      const page = { offset: keptRows.length, limit: rowCount + 1 };
      const rows = await listVisitSummaries(database, get().filter, page);
      return { summaries: [...keptRows, ...rows.slice(0, rowCount)], hasNextPage: rows.length > rowCount };
    }

    return {
      filter: emptyVisitFilter,
      summaries: [],
      hasNextPage: false,
      hasVisits: false,
      totals: null,
      errorMessage: null,

      reloadVisits: () =>
        runLoad(async () => {
          const firstRows = await listVisitSummaries(database, emptyVisitFilter, { offset: 0, limit: 1 });
          return {
            ...(await readRowsAfter([], Math.max(VISIT_PAGE_SIZE, get().summaries.length))),
            hasVisits: firstRows.length > 0,
            totals: await loadSalesTotals(database, services.clock.getTime()),
          };
        }),

      updateFilter(changes) {
        set({ filter: { ...get().filter, ...changes } });
        return runLoad(() => readRowsAfter([], VISIT_PAGE_SIZE));
      },

      async loadNextPage() {
        if (get().hasNextPage) await runLoad(() => readRowsAfter(get().summaries, VISIT_PAGE_SIZE));
      },
    };
  });
}
