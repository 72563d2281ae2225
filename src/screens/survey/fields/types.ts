import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Identifies a text field of a form. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}
