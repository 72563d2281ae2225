import type { ChoiceOption } from '../../components/ChipGroup';
import type { TextFieldProps } from '../../components/TextField';
import { getCurrencySymbol } from '../../domain/format';
import type { PriceUnit } from '../../domain/prices/types';

type FieldProps = Pick<TextFieldProps, 'label' | 'unit' | 'prefix' | 'inputMode' | 'maxLength'>;

const quantitySuffixes: Record<PriceUnit, string> = { each: '', job: '', m: 'm', hour: 'h' };

export const unitOptions: ChoiceOption<PriceUnit>[] = [
  { value: 'each', label: 'Each' },
  { value: 'm', label: 'Metres' },
  { value: 'hour', label: 'Hours' },
  { value: 'job', label: 'Job' },
];

export const descriptionProps: FieldProps = { label: 'Description', maxLength: 2000 };

export function getQuantityProps(unit: PriceUnit): FieldProps {
  return { label: 'Quantity', unit: quantitySuffixes[unit], inputMode: 'decimal' };
}

export function getMoneyProps(label: string, currency: string): FieldProps {
  return { label, prefix: getCurrencySymbol(currency), inputMode: 'decimal' };
}
