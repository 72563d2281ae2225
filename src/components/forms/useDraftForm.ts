import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { FormSchema } from '../../domain/fieldSchemas';
import { useStores } from '../../store/context';
import type { DraftStore } from '../../store/draftStore';
import { createResolver } from './createResolver';

interface DraftFormOptions<Input, Output> {
  /** Starts with `<visitId>/` for a form of a visit. It must not change while the form is mounted. */
  draftKey: string;
  schema: FormSchema<Output, Input>;
  defaultValues: Input;
}

interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Call after a successful submit, or when the input is discarded. */
  clearDraft: () => void;
}

/** The drafted fields that have the same type as their default. */
export function readDraftedFields<Input extends FieldValues>(
  drafts: DraftStore,
  draftKey: string,
  defaultValues: Input,
): Partial<Input> {
  const draft = drafts.getDraft(draftKey, z.record(z.string(), z.unknown())) ?? {};
  const entries = Object.entries(draft).filter(
    ([name, value]) => typeof value === typeof defaultValues[name],
  );
  return Object.fromEntries(entries) as Partial<Input>;
}

/** A form that is saved on submit. Until then, its input is kept as a draft. */
export function useDraftForm<Input extends FieldValues, Output>({
  draftKey,
  schema,
  defaultValues,
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const { drafts } = useStores();
  const [initialValues] = useState(() => ({
    ...defaultValues,
    ...readDraftedFields(drafts, draftKey, defaultValues),
  }));
  const form = useForm<Input, unknown, Output>({
    resolver: createResolver(schema),
    mode: 'onTouched',
    defaultValues: initialValues as DefaultValues<Input>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name) drafts.setDraft(draftKey, values);
        },
      }),
    [form, drafts, draftKey],
  );

  return { form, clearDraft: () => drafts.clearDraft(draftKey) };
}
