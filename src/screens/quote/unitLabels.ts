import type { ChoiceOption } from '../../components/ChipGroup';
import type { PriceUnit } from '../../domain/prices/types';

/** The suffix inside a quantity field. */
export const quantityFieldUnits: Record<PriceUnit, string> = { each: '', job: '', m: 'm', hour: 'h' };

export const unitOptions: ChoiceOption<PriceUnit>[] = [
  { value: 'each', label: 'Each' },
  { value: 'm', label: 'Metres' },
  { value: 'hour', label: 'Hours' },
  { value: 'job', label: 'Job' },
];
