import { assertMappingComplete, recognizeColumns } from './import/mapping';
import { readRows } from './import/readRows';
import { readTable } from './import/readTable';
import { runTask } from './task';
import type { ParsedPriceList } from './types';

/** Imports a file in one call. Throws `ImportRefusedError` wherever the screens would ask a question. */
export function parsePriceList(bytes: Uint8Array): ParsedPriceList {
  const table = runTask(readTable(bytes));
  const mapping = recognizeColumns(table.headers);
  assertMappingComplete(table.headers, mapping);
  const { items, markupRules, errors } = runTask(readRows(table, mapping));
  return { items, markupRules, errors };
}
