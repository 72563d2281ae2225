import type { UnitType } from '../../survey/types';
import type { PriceCategory, PriceField } from '../types';
import { findCapacityUnit, type CapacityUnit } from './cellTypes';
import { columns, priceFields } from './columns';
import { findFieldForHeader, listHeaderNames, normalizeHeader } from './headers';
import { createRefusal, ImportRefusedError } from './refusals';

/** How to read one layout of file. A fixed value stands in for a missing column. */
export interface ColumnMapping {
  columnIndexes: Partial<Record<PriceField, number>>;
  /** `by_capacity`: a row with a capacity is equipment, and any other row is a material. */
  fixedCategory: PriceCategory | 'by_capacity' | null;
  /** Applies to equipment only, as `fixedUnitType` does. Blank for none. */
  fixedBrand: string;
  fixedUnitType: UnitType | null;
  /** Each indoor unit's price includes its outdoor unit. */
  isPricedAsSets: boolean;
  capacityUnit: CapacityUnit;
  /** The installer's meaning for cell texts that the vocabulary lacks. */
  categoryTerms: [text: string, category: PriceCategory][];
  unitTypeTerms: [text: string, unitType: UnitType][];
}

/** "cost_price" and "cost" name the cost outright. Other headings, such as "net price", only suggest it. */
const EXPLICIT_COST_NAME_COUNT = 2;

/** Choosing a column for a field discards the field's fixed value. */
const unsetFixedValues: Partial<Record<PriceField, Partial<ColumnMapping>>> = {
  category: { fixedCategory: null },
  brand: { fixedBrand: '' },
  unitType: { fixedUnitType: null },
  includesOutdoor: { isPricedAsSets: false },
};

function findColumnIndex(headers: string[], field: PriceField): number | undefined {
  const names = listHeaderNames(field);
  const [best, next] = headers
    .map((header, index) => ({ index, rank: names.indexOf(header) }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank);
  if (field !== 'costMinor' || !best || !next) return best?.index;
  return best.rank < EXPLICIT_COST_NAME_COUNT && best.rank < next.rank ? best.index : undefined;
}

/** The unit that a capacity column's heading states, else kW. */
function getHeaderCapacityUnit(header: string): CapacityUnit {
  return findCapacityUnit(normalizeHeader(header)) ?? 'kW';
}

/** Maps the headings that it knows. With two plausible price columns, it maps neither. */
export function recognizeColumns(headers: string[]): ColumnMapping {
  const normalizedHeaders = headers.map(normalizeHeader);
  const columnIndexes: ColumnMapping['columnIndexes'] = {};
  for (const field of priceFields) {
    const index = findColumnIndex(normalizedHeaders, field);
    if (index !== undefined) columnIndexes[field] = index;
  }
  return {
    columnIndexes,
    fixedCategory: null,
    fixedBrand: '',
    fixedUnitType: null,
    isPricedAsSets: false,
    capacityUnit: getHeaderCapacityUnit(headers[columnIndexes.capacityW ?? -1] ?? ''),
    categoryTerms: [],
    unitTypeTerms: [],
  };
}

/** `undefined` means that the file has no column for `field`. */
export function assignColumn(
  mapping: ColumnMapping,
  headers: string[],
  field: PriceField,
  index: number | undefined,
): ColumnMapping {
  const assigned = { ...mapping, columnIndexes: { ...mapping.columnIndexes, [field]: index } };
  if (index === undefined) return assigned;
  if (field === 'capacityW')
    return { ...assigned, capacityUnit: getHeaderCapacityUnit(headers[index] ?? '') };
  return { ...assigned, ...unsetFixedValues[field] };
}

export function assignTerm<Value>(terms: [string, Value][], text: string, value: Value): [string, Value][] {
  return [...new Map(terms).set(text, value)];
}

export function listMissingFields({ columnIndexes, fixedCategory }: ColumnMapping): PriceField[] {
  const requiredFields: PriceField[] = fixedCategory
    ? ['sku', 'costMinor']
    : ['sku', 'category', 'costMinor'];
  return requiredFields.filter((field) => columnIndexes[field] === undefined);
}

/** Whether any heading could be a price, in English or a neighbouring language. */
function hasPriceHeader(headers: string[]): boolean {
  const pricePattern =
    /price|cost|trade|\bnett?\b|rrp|amount|\brate\b|preis|prix|prezzo|precio|[£€$]|gbp|eur\b/i;
  return (
    headers.every((header) => header === '') ||
    headers.some((header) => pricePattern.test(header) || findFieldForHeader(header) === 'costMinor')
  );
}

/** No column is chosen as the price, and no heading suggests one. */
export function lacksPrices(headers: string[], mapping: ColumnMapping): boolean {
  return mapping.columnIndexes.costMinor === undefined && !hasPriceHeader(headers);
}

export function assertMappingComplete(headers: string[], mapping: ColumnMapping): void {
  const missingFields = listMissingFields(mapping);
  if (lacksPrices(headers, mapping)) throw createRefusal('noPrices');
  if (missingFields.length === 0) return;
  const missingHeaders = missingFields.map((field) => columns[field].header).join(', ');
  throw new ImportRefusedError(
    `No single column was recognised as ${missingHeaders}`,
    'Rename the headings, or match the columns when you import the file.',
  );
}

/** Identifies a layout, so that its mapping can be remembered. */
export function getLayoutKey(headers: string[]): string {
  return JSON.stringify(headers.map((header) => header.toLowerCase()));
}
