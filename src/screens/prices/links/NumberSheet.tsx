import { type ReactElement, useMemo } from 'react';
import { z } from 'zod';

import type { FormSchema } from '../../../domain/fieldSchemas';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { Sheet } from '../../../components/Sheet';
import type { TextFieldProps } from '../../../components/TextField';
import type { PriceLinks } from '../../../domain/prices/types';
import { useSaveLinks } from './useSaveLinks';

interface NumberSheetProps {
  title: string;
  draftKey: string;
  field: Pick<TextFieldProps, 'label' | 'hint' | 'unit' | 'prefix'>;
  schema: FormSchema<number>;
  defaultText: string;
  applyValue: (links: PriceLinks, value: number) => PriceLinks;
  onClose: () => void;
}

/** Asks for the one number that completes a link, saves the link and leaves the editor. */
export function NumberSheet({
  title,
  draftKey,
  field,
  schema,
  defaultText,
  applyValue,
  onClose,
}: NumberSheetProps): ReactElement {
  const formSchema = useMemo(() => z.object({ value: schema }), [schema]);
  const { form, clearDraft } = useDraftForm({
    draftKey,
    schema: formSchema,
    defaultValues: { value: defaultText },
  });
  const { isSaving, errorMessage, saveLinks } = useSaveLinks();

  const handleSaved = (): void => {
    clearDraft();
    onClose();
  };
  const handleSave = (): void =>
    void form.handleSubmit(({ value }) => saveLinks((links) => applyValue(links, value), handleSaved))();

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button variant="action" label="Save" isBusy={isSaving} onPress={handleSave} />}
    >
      <FormTextField
        control={form.control}
        name="value"
        inputMode="decimal"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={handleSave}
        {...field}
      />
      {errorMessage && <Banner tone="red" title="It wasn’t saved" message={errorMessage} />}
    </Sheet>
  );
}
