import { unitTypeLabels } from '../../../domain/labels';
import { unitTypes } from '../../../domain/prices/equipmentRange';
import { capacityUnits } from '../../../domain/prices/import/cellTypes';
import { listColumnPreviews } from '../../../domain/prices/import/columnSamples';
import type { Table } from '../../../domain/prices/import/readTable';
import { priceCategoryLabels } from '../../../domain/prices/labels';
import { priceCategories } from '../../../domain/prices/types';
import type { Choice } from './ChoiceRow';

export const categoryChoices = priceCategories.map((value) => ({ value, label: priceCategoryLabels[value] }));
export const unitTypeChoices = unitTypes.map((value) => ({ value, label: unitTypeLabels[value] }));
export const capacityUnitChoices = capacityUnits.map((value) => ({ value, label: value }));

export const fixedCategoryChoices = [
  {
    value: 'by_capacity' as const,
    label: 'Equipment and materials',
    detail: 'rows with a capacity are equipment',
  },
  ...categoryChoices,
];

export function listColumnChoices(table: Table): Choice<number | undefined>[] {
  const columnChoices = listColumnPreviews(table).map(({ index, name, samples }) => ({
    value: index,
    label: name,
    detail: samples.join(' · '),
  }));
  return [...columnChoices, { value: undefined, label: 'Not in this file' }];
}
