import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ChoiceOption } from '../../../components/ChipGroup';
import { FieldRow } from '../../../components/forms/FieldRow';
import type { CondensateMethod } from '../../../domain/survey/types';
import { ChoiceField } from './ChoiceField';
import { MetresField } from './MetresField';
import type { FieldProps } from './types';

const methodOptions: ChoiceOption<CondensateMethod>[] = [
  { value: 'gravity', label: 'Gravity' },
  { value: 'pump', label: 'Pump' },
];

interface DrainageFieldsProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  method: CondensateMethod;
  onMethodChange: (method: CondensateMethod) => void;
}

export function DrainageFields<Input extends FieldValues, Output>({
  method,
  onMethodChange,
  ...lengthProps
}: DrainageFieldsProps<Input, Output>): ReactElement {
  return (
    <FieldRow>
      <MetresField label="Drain length" {...lengthProps} />
      <ChoiceField label="Condensate" options={methodOptions} value={method} onChange={onMethodChange} />
    </FieldRow>
  );
}
