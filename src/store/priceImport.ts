import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadMapping, saveMapping } from '../database/priceListRepository';
import { describeError } from '../domain/errors';
import { exportPriceList } from '../domain/prices/exportPriceList';
import {
  assertMappingComplete,
  type ColumnMapping,
  getLayoutKey,
  listMissingFields,
  recognizeColumns,
} from '../domain/prices/import/mapping';
import type { DecimalMark } from '../domain/prices/import/numberFormat';
import { readRows } from '../domain/prices/import/readRows';
import { readTable, type Table } from '../domain/prices/import/readTable';
import { AmbiguousNumberError, assertFileSize, ImportRefusedError } from '../domain/prices/import/refusals';
import { type ImportReview, reviewImport } from '../domain/prices/import/review';
import { createStarterPriceList, STARTER_FILE_NAME } from '../domain/prices/starterPriceList';
import type { CoreDependencies } from './createStores';
import type { PriceState } from './priceStore';
import { runInSlices } from './runInSlices';

export interface ImportSource {
  fileName: string;
  table: Table;
  mapping: ColumnMapping;
}

export type ImportStep =
  | { kind: 'start' }
  | { kind: 'refused'; title: string; remedy: string }
  | { kind: 'mapping'; source: ImportSource }
  | { kind: 'number_format'; source: ImportSource; sample: string; line: number }
  | { kind: 'review'; source: ImportSource; review: ImportReview };

export interface PriceImportState {
  step: ImportStep;
  /** Set while a file is being read, checked or saved. */
  progress: { label: string; fraction: number } | null;
  /** Why the last action failed. The step is unchanged, so the action can be repeated. */
  errorMessage: string | null;
  pickFile: () => Promise<void>;
  openStarterList: () => Promise<void>;
  /** Shows the mapping step, and keeps `source.mapping` for files with the same headings. */
  editMapping: (source: ImportSource) => void;
  submitMapping: (source: ImportSource) => Promise<void>;
  chooseDecimalMark: (source: ImportSource, decimalMark: DecimalMark) => Promise<void>;
  /** Replaces the price list with the reviewed one. Resolves to whether it was replaced. */
  confirmImport: () => Promise<boolean>;
  /** Abandons the work in progress. */
  cancelWork: () => void;
}

export type PriceImport = StoreApi<PriceImportState>;

class ImportCancelledError extends Error {}

/** Nothing changes the current price list before `confirmImport`. */
export function createPriceImport(
  { services, database, writes, company }: CoreDependencies,
  getPrices: () => PriceState,
): PriceImport {
  let isRunning = false;
  let isCancelled = false;

  return createStore<PriceImportState>((set, get) => {
    function startPhase(label: string): (fraction: number) => void {
      const reportProgress = (fraction: number): void => {
        if (isCancelled) throw new ImportCancelledError();
        set({ progress: { label, fraction } });
      };
      reportProgress(0);
      return reportProgress;
    }

    /** Runs one action at a time, and resolves to whether it succeeded. */
    async function runAction(action: () => Promise<void>): Promise<boolean> {
      if (isRunning) return false;
      isRunning = true;
      isCancelled = false;
      set({ errorMessage: null });
      try {
        await writes.getState().runEdit(action);
        return true;
      } catch (error) {
        if (error instanceof ImportRefusedError) {
          set({ step: { kind: 'refused', title: error.title, remedy: error.remedy } });
        } else if (!(error instanceof ImportCancelledError)) set({ errorMessage: describeError(error) });
        return false;
      } finally {
        isRunning = false;
        set({ progress: null });
      }
    }

    function rememberMapping({ table, mapping }: ImportSource, isConfirmed: boolean): void {
      const layoutKey = getLayoutKey(table.headers);
      void writes
        .getState()
        .save('priceMapping', () => saveMapping(database, layoutKey, { mapping, isConfirmed }));
    }

    async function checkRows(source: ImportSource, decimalMark?: DecimalMark): Promise<void> {
      try {
        const list = await runInSlices(
          readRows(source.table, source.mapping, decimalMark),
          startPhase('Checking every row'),
        );
        const reportProgress = startPhase('Comparing with your current prices');
        const { links, loadContent } = getPrices();
        const context = {
          currentList: await loadContent(),
          links,
          currency: company.getState().company.currency,
        };
        const review = await runInSlices(reviewImport(list, context), reportProgress);
        reportProgress(1);
        set({ step: { kind: 'review', source, review } });
      } catch (error) {
        if (!(error instanceof AmbiguousNumberError)) throw error;
        set({ step: { kind: 'number_format', source, sample: error.sample, line: error.line } });
      }
    }

    async function openFile(fileName: string, bytes: Uint8Array): Promise<void> {
      const table = await runInSlices(readTable(bytes), startPhase('Reading the file'));
      const saved = await loadMapping(database, getLayoutKey(table.headers));
      const source = { fileName, table, mapping: saved?.mapping ?? recognizeColumns(table.headers) };
      const isMapped = listMissingFields(source.mapping).length === 0 && (saved?.isConfirmed ?? true);
      if (isMapped) await checkRows(source);
      else set({ step: { kind: 'mapping', source } });
    }

    async function openPickedFile(): Promise<void> {
      const file = await services.filePicker.pickFile();
      if (!file) return;
      try {
        assertFileSize(file.sizeBytes);
        startPhase('Reading the file');
        await openFile(file.name, await services.files.readBytes(file.uri));
      } finally {
        await services.files.removeTemporary(file.uri);
      }
    }

    return {
      step: { kind: 'start' },
      progress: null,
      errorMessage: null,

      async pickFile() {
        await runAction(openPickedFile);
      },

      async openStarterList() {
        const bytes = new TextEncoder().encode(exportPriceList(createStarterPriceList()));
        await runAction(() => openFile(STARTER_FILE_NAME, bytes));
      },

      editMapping(source) {
        set({ step: { kind: 'mapping', source }, errorMessage: null });
        rememberMapping(source, false);
      },

      async submitMapping(source) {
        await runAction(async () => {
          assertMappingComplete(source.table.headers, source.mapping);
          await checkRows(source);
          // Files without headings cannot be told apart, so their mapping is always shown again.
          rememberMapping(source, source.table.headers.some(Boolean));
        });
      },

      async chooseDecimalMark(source, decimalMark) {
        await runAction(() => checkRows(source, decimalMark));
      },

      async confirmImport() {
        const { step } = get();
        if (step.kind !== 'review') return false;
        return runAction(() =>
          getPrices().replaceList(step.source.fileName, step.review.list, startPhase('Saving your prices')),
        );
      },

      cancelWork() {
        isCancelled = true;
      },
    };
  });
}
