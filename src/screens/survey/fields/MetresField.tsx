import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '../../../components/forms/FormTextField';
import type { FieldProps } from './types';

interface MetresFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  label: string;
  hint?: string;
  autoFocus?: boolean;
}

export function MetresField<Input extends FieldValues, Output>(
  props: MetresFieldProps<Input, Output>,
): ReactElement {
  return <FormTextField unit="m" inputMode="decimal" maxLength={8} {...props} />;
}
