import { dequal } from 'dequal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { FormSchema } from '../../domain/fieldSchemas';
import { useStores } from '../../store/context';
import { createResolver } from './createResolver';
import { readDraftedFields } from './useDraftForm';

interface AutosaveFormOptions<Input, Output> {
  /** Starts with `<visitId>/` for a form of a visit. It must not change while the form is mounted. */
  draftKey: string;
  /** A flat `z.object` whose fields validate independently. */
  schema: FormSchema<Output, Input> & { shape: Record<string, z.ZodType> };
  /** The saved record as field values. A change made elsewhere reaches the form. */
  values: Input;
  /** Receives one parsed field each time it changes to a valid value. */
  onSave: (changes: Partial<Output>) => void;
}

/**
 * A form that saves each valid field as it is typed. An invalid field shows its error and is kept as a draft.
 * Do not call it in a `memo` component, where React 19.2 does not refresh `useEffectEvent` callbacks.
 */
export function useAutosaveForm<Input extends FieldValues, Output>({
  draftKey,
  schema,
  values,
  onSave,
}: AutosaveFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  const { drafts } = useStores();
  const [restoredFields] = useState(() => readDraftedFields(drafts, draftKey, values));
  const form = useForm<Input, unknown, Output>({
    resolver: createResolver(schema),
    mode: 'onChange',
    defaultValues: { ...values, ...restoredFields } as DefaultValues<Input>,
  });
  const invalidFields = useRef(new Map<string, unknown>(Object.entries(restoredFields)));
  const previousValues = useRef(values);
  const activeField = useRef<{ name: string; valueBeforeEditing: unknown } | null>(null);

  const parseField = (name: string, value: unknown): unknown => schema.shape[name]?.safeParse(value).data;

  const storeInvalidFields = useEffectEvent((): void => {
    if (invalidFields.current.size === 0) drafts.clearDraft(draftKey);
    else drafts.setDraft(draftKey, Object.fromEntries(invalidFields.current));
  });

  const handleFieldChange = useEffectEvent((name: string, value: unknown): void => {
    if (activeField.current?.name !== name) activeField.current = { name, valueBeforeEditing: values[name] };
    const typed = parseField(name, value);
    if (typed === undefined) invalidFields.current.set(name, value);
    else invalidFields.current.delete(name);
    storeInvalidFields();

    // Typing an out-of-range "45" passes through a valid "4", which must not stay saved.
    const parsed = typed === undefined ? parseField(name, activeField.current.valueBeforeEditing) : typed;
    if (parsed !== undefined && !dequal(parsed, parseField(name, values[name])))
      onSave({ [name]: parsed } as Partial<Output>);
  });

  const showExternalChanges = useEffectEvent((): void => {
    for (const name of Object.keys(values) as Path<Input>[]) {
      if (dequal(values[name], previousValues.current[name])) continue;
      const isOwnChange = invalidFields.current.has(name)
        ? activeField.current?.name === name && dequal(values[name], activeField.current.valueBeforeEditing)
        : dequal(parseField(name, values[name]), parseField(name, form.getValues(name)));
      if (!isOwnChange) form.setValue(name, values[name], { shouldValidate: true });
    }
    previousValues.current = values;
  });

  useEffect(() => {
    for (const name of Object.keys(previousValues.current) as Path<Input>[]) {
      form.register(name, { onBlur: () => (activeField.current = null) });
    }
    const restoredNames = Object.keys(restoredFields) as Path<Input>[];
    if (restoredNames.length > 0) void form.trigger(restoredNames);
    return form.subscribe({
      formState: { values: true },
      callback: ({ name, values: formValues }) => {
        if (name) handleFieldChange(name, formValues[name]);
      },
    });
  }, [form, restoredFields]);

  useEffect(() => showExternalChanges(), [values]);

  return form;
}
