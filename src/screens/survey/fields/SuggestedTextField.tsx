import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup } from '../../../components/ChipGroup';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useIsReadOnly } from '../../../store/context';
import type { FieldProps } from './types';

interface SuggestedTextFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  label: string;
  suggestions: readonly string[];
}

/** Free text, with chips that fill in the common answers. */
export function SuggestedTextField<Input extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: SuggestedTextFieldProps<Input, Output>): ReactElement {
  const { control, name, label } = fieldProps;
  const { field } = useController({ control, name });
  const isReadOnly = useIsReadOnly();
  return (
    <>
      <FormTextField placeholder="Type, or choose below" maxLength={120} {...fieldProps} />
      {!isReadOnly && (
        <ChipGroup<string>
          label={`${label} suggestions`}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
