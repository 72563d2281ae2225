import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onInput` when the user changes a field, even to an invalid value. */
export function useOnInput<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onInput: () => void,
): void {
  const handleInput = useEffectEvent(onInput);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') handleInput();
        },
      }),
    [form],
  );
}
