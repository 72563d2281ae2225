import { indoorUnitTypes } from '../../survey/types';
import { priceKeyDefinitions } from '../labels';
import type { PriceCategory, PriceField, PriceItem, PriceUnit } from '../types';
import { createCellReader, type CellReader } from './cellReader';
import { CellError, type CellContext } from './cellTypes';
import { priceFields } from './columns';
import { findFieldForHeader } from './headers';
import type { ColumnMapping } from './mapping';
import { findCategory } from './vocabulary';

export type RowResult =
  | { kind: 'item'; item: PriceItem }
  | { kind: 'markup'; category: PriceCategory; milliPercent: number | undefined }
  /** Without `reason`, the field is required and blank. */
  | { kind: 'invalid'; field: PriceField; reason?: string };

interface OptionalColumn {
  field: PriceField;
  index: number;
  read: CellReader<PriceField>;
}

const leadingFields: PriceField[] = ['sku', 'category', 'costMinor'];
const requiredEquipmentFields = ['brand', 'unitType', 'capacityW'] as const;
/** A supplier may fill these with anything on a cable or a pump, where they have no effect. */
const equipmentOnlyFields: PriceField[] = ['capacityW', 'systemTypes', 'includesOutdoor', 'maxIndoorUnits'];

function rejectField(field: PriceField, error?: CellError): RowResult {
  return { kind: 'invalid', field, reason: error?.reason };
}

function getDefaultUnit({ category, materialKey, quantityBasis }: PriceItem): PriceUnit {
  if (materialKey) return priceKeyDefinitions[materialKey].unit;
  return category === 'labour' && !quantityBasis ? 'hour' : 'each';
}

function completeEquipment(item: PriceItem, mapping: ColumnMapping): RowResult {
  if (mapping.fixedBrand.trim()) item.brand ??= mapping.fixedBrand.trim();
  if (mapping.fixedUnitType) item.unitType ??= mapping.fixedUnitType;
  if (mapping.isPricedAsSets && indoorUnitTypes.some((type) => type === item.unitType)) {
    item.includesOutdoor ??= true;
  }
  const missingField = requiredEquipmentFields.find((field) => item[field] === undefined);
  return missingField ? rejectField(missingField) : { kind: 'item', item };
}

function listColumnsByCategory(
  headers: string[],
  mapping: ColumnMapping,
  context: CellContext,
): Record<PriceCategory, OptionalColumn[]> {
  const equipment = priceFields.flatMap((field): OptionalColumn[] => {
    const index = mapping.columnIndexes[field];
    if (index === undefined || leadingFields.includes(field)) return [];
    const terms = field === 'unitType' ? mapping.unitTypeTerms : [];
    return [{ field, index, read: createCellReader<PriceField>(field, context, terms) }];
  });
  const labour = equipment.filter(({ field }) => !equipmentOnlyFields.includes(field));
  // A unit type makes a row add itself to quotes, which a supplier's "Product group" does not intend.
  const other = labour.filter(
    ({ field, index }) => field !== 'unitType' || findFieldForHeader(headers[index] ?? '') === 'unitType',
  );
  const isGroupColumn = mapping.columnIndexes.unitType === mapping.columnIndexes.category;
  return {
    equipment,
    labour: isGroupColumn ? other : labour,
    material: other,
    accessory: other,
    consumable: other,
  };
}

/** The reader validates one row on its own, and reports the first unusable field. */
export function createRowReader(
  headers: string[],
  mapping: ColumnMapping,
  context: CellContext,
): (cells: string[]) => RowResult {
  function bindReader<Field extends PriceField>(field: Field, read = createCellReader(field, context)) {
    const index = mapping.columnIndexes[field];
    return (cells: string[]) => (index === undefined ? undefined : read(cells[index] ?? ''));
  }
  const readSku = bindReader('sku');
  const readCategory = bindReader('category', createCellReader('category', context, mapping.categoryTerms));
  const readCost = bindReader('costMinor');
  const readMarkup = bindReader('markupMilliPercent');
  const readCapacity = bindReader('capacityW');
  const columnsByCategory = listColumnsByCategory(headers, mapping, context);

  function getFixedCategory(cells: string[]): PriceCategory | null {
    if (mapping.fixedCategory !== 'by_capacity') return mapping.fixedCategory;
    return readCapacity(cells) === undefined ? 'material' : 'equipment';
  }

  function readMarkupRule(cells: string[], sku: string): RowResult {
    const category = findCategory(sku);
    if (!category || category === 'markup') {
      return rejectField('sku', new CellError('is not a category that a mark-up can apply to'));
    }
    const milliPercent = readMarkup(cells);
    if (milliPercent instanceof CellError) return rejectField('markupMilliPercent', milliPercent);
    return { kind: 'markup', category, milliPercent };
  }

  return (cells) => {
    const sku = readSku(cells);
    if (typeof sku !== 'string') return rejectField('sku', sku);
    const category = readCategory(cells) ?? getFixedCategory(cells) ?? undefined;
    if (typeof category !== 'string') return rejectField('category', category);
    if (category === 'markup') return readMarkupRule(cells, sku);
    const costMinor = readCost(cells);
    if (typeof costMinor !== 'number') return rejectField('costMinor', costMinor);

    // Each reader returns the type of its own field, which the loop cannot express.
    const values: Partial<Record<PriceField, unknown>> = { sku, category, description: sku, costMinor };
    for (const { field, index, read } of columnsByCategory[category]) {
      const cell = cells[index];
      const value = cell ? read(cell) : undefined;
      if (value instanceof CellError) return rejectField(field, value);
      if (value !== undefined) values[field] = value;
    }
    const item = values as PriceItem;
    values.unit ??= getDefaultUnit(item);
    return category === 'equipment' ? completeEquipment(item, mapping) : { kind: 'item', item };
  };
}
