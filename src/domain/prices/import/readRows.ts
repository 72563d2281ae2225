import { ROWS_PER_STEP, type Task } from '../task';
import type { ParsedPriceList, PriceCategory, PriceField, RowError } from '../types';
import { createCellContext } from './cellReader';
import { columns } from './columns';
import { getColumnName } from './headers';
import { getMedian, isBlankCell, SAMPLE_ROW_COUNT } from './layout';
import type { ColumnMapping } from './mapping';
import type { DecimalMark } from './numberFormat';
import type { Table, TableRow } from './readTable';
import { createRefusal, createUnclosedQuoteRefusal } from './refusals';
import { createRowReader } from './rowReader';

export interface ReadRowsResult extends ParsedPriceList {
  /** The currency signs and codes that prices were written with. */
  currencyMarks: string[];
}

type RowProblem = Pick<RowError, 'column' | 'message'>;

const MAX_QUOTED_LENGTH = 60;
/** The label of a row that sums the prices above it. */
const totalPattern = /^(sub-?|grand )?total:?$/i;

function quoteCell(cell: string): string {
  const text = cell.trim();
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/**
 * An unclosed quotation mark is closed by the next bare inch mark, which is valid CSV: the rows
 * between them become one cell, and the first row takes the last row's price.
 */
function assertNoMergedRows({ cells, line }: TableRow, descriptionIndex: number, delimiter: string): void {
  const description = cells[descriptionIndex];
  if (!description?.includes('\n') || !/\d$/.test(description)) return;
  if (description.split(delimiter).length >= cells.length) throw createUnclosedQuoteRefusal(line);
}

/**
 * Validates every row. Throws `AmbiguousNumberError` if a number has two readings and neither
 * `decimalMark` nor the file decides.
 */
export function* readRows(
  table: Table,
  mapping: ColumnMapping,
  decimalMark?: DecimalMark,
): Task<ReadRowsResult> {
  const { headers, rows, delimiter } = table;
  const {
    sku: skuIndex = -1,
    description: descriptionIndex = -1,
    costMinor: costIndex = -1,
  } = mapping.columnIndexes;
  if (rows.every(({ cells }) => isBlankCell(cells[costIndex] ?? ''))) throw createRefusal('noPrices');

  const context = createCellContext(table, mapping, decimalMark);
  const readRow = createRowReader(headers, mapping, context);
  const usualCellCount = getMedian(rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells.length));
  const list: ParsedPriceList = { items: [], markupRules: {}, errors: [] };
  const rowNumbersBySku = new Map<string, number>();
  const rowNumbersByRule = new Map<PriceCategory, number>();

  function describeField(cells: string[], field: PriceField, reason?: string): RowProblem {
    const { label } = columns[field];
    const index = mapping.columnIndexes[field];
    if (index === undefined) return { column: null, message: `${label} is missing` };
    const message = reason ? `${label} ${quoteCell(cells[index] ?? '')} ${reason}` : `${label} is blank`;
    return { column: getColumnName(headers, index), message };
  }

  function hasSurplusCells(cells: string[]): boolean {
    if (cells.length <= headers.length) return false;
    return cells.length > usualCellCount || !cells.slice(headers.length).every(isBlankCell);
  }

  function addRow(cells: string[], rowNumber: number): RowProblem | undefined {
    if (hasSurplusCells(cells)) {
      const message = `The row has ${cells.length} cells for ${headers.length} headings. Put quotation marks round any value that contains “${delimiter}”`;
      return { column: null, message };
    }
    const result = readRow(cells);
    if (result.kind === 'invalid') return describeField(cells, result.field, result.reason);

    const firstRowNumber =
      result.kind === 'item' ? rowNumbersBySku.get(result.item.sku) : rowNumbersByRule.get(result.category);
    if (firstRowNumber !== undefined) {
      return describeField(cells, 'sku', `is in rows ${firstRowNumber} and ${rowNumber}. The first is kept`);
    }
    if (result.kind === 'item') {
      rowNumbersBySku.set(result.item.sku, rowNumber);
      list.items.push(result.item);
    } else if (result.milliPercent !== undefined) {
      rowNumbersByRule.set(result.category, rowNumber);
      list.markupRules[result.category] = result.milliPercent;
    }
    return undefined;
  }

  // A list that was printed on several pages repeats its header.
  const isHeaderRow = (cells: string[]): boolean =>
    cells[skuIndex]?.trim() === headers[skuIndex] &&
    headers.every((header, index) => header === cells[index]?.trim());

  let rowNumber = 0;
  for (const row of rows) {
    rowNumber += 1;
    if (rowNumber % ROWS_PER_STEP === 0) yield rowNumber / rows.length;
    assertNoMergedRows(row, descriptionIndex, delimiter);
    if (totalPattern.test(row.cells[skuIndex] || row.cells[0] || '')) continue;
    const problem = addRow(row.cells, rowNumber);
    if (problem && !isHeaderRow(row.cells)) list.errors.push({ row: rowNumber, line: row.line, ...problem });
  }
  return { ...list, currencyMarks: [...context.currencyMarks] };
}
