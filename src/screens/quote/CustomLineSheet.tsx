import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { ChoiceOption } from '../../components/ChipGroup';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { customLineSchema, getCustomLineFields } from '../../domain/quote/fields';
import { findCustomLine, removeCustomLine, saveCustomLine } from '../../domain/quote/lineEdits';
import type { CustomLine, QuoteVariant } from '../../domain/quote/types';
import { useFeedback, useIsReadOnly, useServices } from '../../store/context';
import { useVisitId } from '../../store/useVisit';
import { descriptionProps, getMoneyProps, getQuantityProps, unitOptions } from './lineFieldProps';
import { SaveOrRemoveButtons } from './SaveOrRemoveButtons';
import { useEditVariant } from './useVariant';

const signOptions: ChoiceOption<'charge' | 'credit'>[] = [
  { value: 'charge', label: 'Charge' },
  { value: 'credit', label: 'Credit' },
];

interface CustomLineSheetProps {
  variant: QuoteVariant;
  /** Absent for a new line. */
  sourceKey?: string;
  onClose: () => void;
}

/** Adds or edits a line of the installer's own. Input that is closed without saving stays as a draft. */
export function CustomLineSheet({ variant, sourceKey, onClose }: CustomLineSheetProps): ReactElement {
  const line = sourceKey === undefined ? undefined : findCustomLine(variant, sourceKey);
  const editVariant = useEditVariant(variant.id);
  const isReadOnly = useIsReadOnly();
  const { createId } = useServices();
  const { showToast } = useFeedback();
  const { form, clearDraft } = useDraftForm({
    draftKey: `${useVisitId()}/line/${variant.id}/${sourceKey ?? 'new'}`,
    schema: customLineSchema,
    defaultValues: getCustomLineFields(line),
  });
  const { control } = form;
  const unit = useController({ control, name: 'unit' }).field;
  const sign = useController({ control, name: 'sign' }).field;

  const handleSave = form.handleSubmit((values) => {
    const identity = line ?? { id: createId(), sku: null, unitCostMinor: null };
    editVariant((current) => saveCustomLine(current, { ...identity, ...values }));
    clearDraft();
    onClose();
  });

  function handleRemove(removedLine: CustomLine): void {
    editVariant((current) => removeCustomLine(current, removedLine.id));
    clearDraft();
    onClose();
    showToast({
      message: 'Line removed',
      onUndo: () => editVariant((current) => saveCustomLine(current, removedLine)),
    });
  }

  return (
    <Sheet
      title={line ? 'Edit your line' : 'Add a line'}
      subtitle={`${variant.brand} only. To add to every brand, use Materials.`}
      onClose={onClose}
      footer={
        !isReadOnly && (
          <SaveOrRemoveButtons
            addLabel="Add to quote"
            isSaving={form.formState.isSubmitting}
            onSave={handleSave}
            onRemove={line && (() => handleRemove(line))}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="description"
        placeholder="Scaffold tower hire"
        {...descriptionProps}
      />
      <FieldRow>
        <FormTextField control={control} name="quantityMilli" {...getQuantityProps(unit.value)} />
        <FormTextField
          control={control}
          name="unitPriceMinor"
          {...getMoneyProps('Unit price', variant.currency)}
          hint={`Before ${variant.taxName}`}
        />
      </FieldRow>
      <SegmentedControl
        label="Unit"
        options={unitOptions}
        value={unit.value}
        onChange={unit.onChange}
        isDisabled={isReadOnly}
      />
      <SegmentedControl
        label="Charge or credit"
        options={signOptions}
        value={sign.value}
        onChange={sign.onChange}
        isDisabled={isReadOnly}
      />
    </Sheet>
  );
}
