import { getColumnName } from './headers';
import type { ColumnMapping } from './mapping';
import type { Table } from './readTable';
import { findCategory, findUnitType } from './vocabulary';

export interface ColumnPreview {
  index: number;
  name: string;
  /** The first distinct values, shortened for display. */
  samples: string[];
}

const SAMPLE_COUNT = 3;
const SAMPLED_ROW_COUNT = 2000;
const MAX_SAMPLE_LENGTH = 40;
/** More unknown texts than this means that the column is not a category or a type at all. */
const MAX_TERM_COUNT = 40;

function listSamples({ rows }: Table, columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows.slice(0, SAMPLED_ROW_COUNT)) {
    const text = cells[columnIndex]?.trim();
    if (text) samples.add(text.slice(0, MAX_SAMPLE_LENGTH).replace(/\n/g, ' '));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/** Every column that has a heading or a value. */
export function listColumnPreviews(table: Table): ColumnPreview[] {
  return table.headers
    .map((_, index) => ({
      index,
      name: getColumnName(table.headers, index),
      samples: listSamples(table, index),
    }))
    .filter(({ index, samples }) => table.headers[index] || samples.length > 0);
}

function listDistinctCells(rows: Table['rows'], columnIndex: number | undefined): string[] {
  if (columnIndex === undefined) return [];
  return [...new Set(rows.map(({ cells }) => cells[columnIndex]?.trim() ?? ''))].filter(Boolean);
}

function takeUnknownTerms(texts: string[], isKnown: (text: string) => unknown): string[] {
  const terms: string[] = [];
  for (const text of texts) {
    if (!isKnown(text)) terms.push(text);
    if (terms.length === MAX_TERM_COUNT) break;
  }
  return terms;
}

/** The category column's texts that the installer has to give a meaning. */
export function listUnknownCategories(
  { rows }: Table,
  { columnIndexes }: Pick<ColumnMapping, 'columnIndexes'>,
): string[] {
  return takeUnknownTerms(listDistinctCells(rows, columnIndexes.category), findCategory);
}

/** The same for the unit type column, in rows that are or may be equipment. */
export function listUnknownUnitTypes(
  { rows }: Table,
  mapping: Pick<ColumnMapping, 'columnIndexes' | 'categoryTerms'>,
): string[] {
  const { category: categoryIndex = -1, capacityW: capacityIndex = -1, unitType } = mapping.columnIndexes;
  const categoriesByTerm = new Map(mapping.categoryTerms);
  const equipmentTerms = new Set(
    listDistinctCells(rows, categoryIndex).filter(
      (text) => (categoriesByTerm.get(text) ?? findCategory(text)) === 'equipment',
    ),
  );
  const equipmentRows = rows.filter(({ cells }) =>
    categoryIndex >= 0
      ? equipmentTerms.has(cells[categoryIndex]?.trim() ?? '')
      : cells[capacityIndex]?.trim(),
  );
  return takeUnknownTerms(listDistinctCells(equipmentRows, unitType), findUnitType);
}
