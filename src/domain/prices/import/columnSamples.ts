import type { ColumnMapping } from './mapping';
import type { Table } from './readTable';
import { findCategory, findUnitType } from './vocabulary';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 40;
/** More unknown texts than this means that the column is not a category or a type at all. */
const MAX_TERM_COUNT = 40;

/** The first distinct values of a column, shortened for display. */
export function listSamples({ rows }: Table, columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    const text = cells[columnIndex]?.trim();
    if (text) samples.add(text.slice(0, MAX_SAMPLE_LENGTH).replace(/\n/g, ' '));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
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
export function listUnknownCategories({ rows }: Table, { columnIndexes }: ColumnMapping): string[] {
  return takeUnknownTerms(listDistinctCells(rows, columnIndexes.category), findCategory);
}

/** The same for the unit type column, in rows that are or may be equipment. */
export function listUnknownUnitTypes({ rows }: Table, mapping: ColumnMapping): string[] {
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
