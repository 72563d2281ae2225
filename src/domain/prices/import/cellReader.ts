import type { PriceField } from '../types';
import { unescapeFormula } from '../writeCsv';
import type { CellContext, CellError } from './cellTypes';
import { columns, priceFields, type FieldValues } from './columns';
import type { ColumnMapping } from './mapping';
import { listDecimalMarks, type DecimalMark } from './numberFormat';
import type { Table } from './readTable';
import { AmbiguousNumberError } from './refusals';

/** Returns `undefined` for a blank cell. */
export type CellReader<Field extends PriceField> = (
  cell: string,
) => FieldValues[Field] | CellError | undefined;

const placeholderPattern = /^([-–—]+|n\/a|none|null)$/i;

/** The prices decide, if any of them can. Otherwise the other numeric columns do. */
function findDecimalMark(table: Table, { columnIndexes }: ColumnMapping): DecimalMark | undefined {
  const listMarks = (fields: PriceField[]): DecimalMark[] => {
    const indexes = fields.flatMap((field) => columnIndexes[field] ?? []);
    const cells = new Set(table.rows.flatMap((row) => indexes.map((index) => row.cells[index] ?? '')));
    return listDecimalMarks([...cells]);
  };
  const priceMarks = listMarks(['costMinor']);
  const numericFields = priceFields.filter((field) => columns[field].type.kind === 'number');
  const marks = priceMarks.length > 0 ? priceMarks : listMarks(numericFields);
  return marks.length === 1 ? marks[0] : undefined;
}

/** Without `chosenMark`, the file is searched for its decimal mark when a number first needs it. */
export function createCellContext(
  table: Table,
  mapping: ColumnMapping,
  chosenMark?: DecimalMark,
): CellContext {
  let decimalMark = chosenMark;
  return {
    capacityUnit: mapping.capacityUnit,
    currencyMarks: new Set(),
    getDecimalMark: (text) => {
      decimalMark ??= findDecimalMark(table, mapping);
      if (decimalMark) return decimalMark;
      const indexes = priceFields
        .filter((field) => columns[field].type.kind === 'number')
        .flatMap((field) => mapping.columnIndexes[field] ?? []);
      const row = table.rows.find(({ cells }) => indexes.some((index) => cells[index]?.includes(text)));
      throw new AmbiguousNumberError(text, row?.line ?? 1);
    },
  };
}

/** `terms` gives the value of cell texts that the column's own type does not know. */
export function createCellReader<Field extends PriceField>(
  field: Field,
  context: CellContext,
  terms: [string, FieldValues[Field]][] = [],
): CellReader<Field> {
  const { type } = columns[field];
  const valuesByTerm = new Map(terms);
  const readCell: CellReader<Field> = (cell) => {
    const text = unescapeFormula(cell.trim());
    if (text === '') return undefined;
    if (type.kind === 'text' || field === 'costMinor') return type.read(text, context);
    return placeholderPattern.test(text) ? undefined : (valuesByTerm.get(text) ?? type.read(text, context));
  };
  if (type.kind === 'text' || field === 'costMinor') return readCell;

  // The other columns repeat a few values many times, so each distinct cell is read once.
  const valuesByCell = new Map<string, ReturnType<CellReader<Field>>>();
  return (cell) => {
    const value = valuesByCell.get(cell) ?? readCell(cell);
    valuesByCell.set(cell, value);
    return value;
  };
}
