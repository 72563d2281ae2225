import { columns, priceFields, type FieldValues } from './import/columns';
import { priceCategories, type PriceField, type PriceListContent } from './types';
import { writeCsv } from './writeCsv';

function writeCell<Field extends PriceField>(field: Field, value: FieldValues[Field] | undefined): string {
  return value === undefined ? '' : columns[field].type.write(value);
}

/** Every column, in the format that imports without questions. */
export function exportPriceList({ items, markupRules }: PriceListContent): string {
  const ruleRows = priceCategories
    .filter((category) => markupRules[category] !== undefined)
    .map((category) => ({
      sku: category,
      category: 'markup' as const,
      markupMilliPercent: markupRules[category],
    }));
  const rows: Partial<FieldValues>[] = [...ruleRows, ...items];
  return writeCsv([
    priceFields.map((field) => columns[field].header),
    ...rows.map((row) => priceFields.map((field) => writeCell(field, row[field]))),
  ]);
}
