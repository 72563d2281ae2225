import { formatDecimal, formatKilowatts, formatMetres, formatPercent, formatPipeSize } from '../format';
import { systemTypeLabels, unitTypeLabels } from '../labels';
import { getStatedPipeSize } from './equipmentRange';
import { columns } from './import/columns';
import { isAutomaticItem } from './itemRoles';
import { priceCategoryLabels, priceKeyDefinitions } from './labels';
import type { PriceField, PriceItem, QuantityBasis } from './types';

export interface ItemFact {
  label: string;
  value: string;
}

const basisLabels: Record<QuantityBasis, string> = {
  visit: 'visit',
  system: 'system',
  indoor_unit: 'indoor unit',
  pipe_metre: 'metre of pipe',
};

function describeAutomaticQuantity({
  unitType,
  quantityBasis = 'visit',
  quantityMilli = 1000,
}: PriceItem): string {
  const basis = unitType ? unitTypeLabels[unitType] : basisLabels[quantityBasis];
  return `${formatDecimal(quantityMilli, 3)} × ${basis}`;
}

/** The row's filled fields other than its name and prices, as the importer understood them. */
export function listItemFacts(item: PriceItem): ItemFact[] {
  function describeField<Field extends PriceField>(
    field: Field,
    format: (value: NonNullable<PriceItem[Field]>) => string,
  ): ItemFact | undefined {
    const value = item[field];
    return value === undefined ? undefined : { label: columns[field].label, value: format(value) };
  }
  const pipeSize = getStatedPipeSize(item);
  const lengthFields = ['prechargedMm', 'minPipeMm', 'maxPipeMm', 'maxTotalPipeMm', 'maxHeightMm'] as const;
  return [
    describeField('category', (category) => priceCategoryLabels[category]),
    describeField('brand', String),
    describeField('series', String),
    isAutomaticItem(item)
      ? { label: 'Added to quotes', value: describeAutomaticQuantity(item) }
      : describeField('unitType', (unitType) => unitTypeLabels[unitType]),
    item.materialKey && { label: 'Used as', value: priceKeyDefinitions[item.materialKey].label },
    describeField('capacityW', formatKilowatts),
    describeField('systemTypes', (types) => types.map((type) => systemTypeLabels[type]).join(', ')),
    describeField('pairedSku', String),
    describeField('includesOutdoor', (isIncluded) => (isIncluded ? 'Yes' : 'No')),
    pipeSize && { label: 'Pipe sizes', value: formatPipeSize(pipeSize) },
    describeField('maxIndoorUnits', String),
    ...lengthFields.map((field) => describeField(field, formatMetres)),
    describeField('minRatioMilliPercent', formatPercent),
    describeField('maxRatioMilliPercent', formatPercent),
    describeField('refrigerantMgPerM', (milligrams) => `${formatDecimal(milligrams, 3)} g`),
  ].filter((fact) => fact !== undefined);
}
