import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FieldRow } from '../../components/forms/FieldRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import {
  createExtraMaterial,
  removeExtraMaterial,
  saveExtraMaterial,
} from '../../domain/materials/materialEdits';
import type { ExtraMaterial } from '../../domain/materials/types';
import type { PriceItem } from '../../domain/prices/types';
import { extraMaterialSchema, getExtraMaterialFields } from '../../domain/quote/fields';
import { useCompany, useFeedback, useIsReadOnly, useServices } from '../../store/context';
import { useEditVisit, useVisitId } from '../../store/useVisit';
import { descriptionProps, getMoneyProps, getQuantityProps, unitOptions } from '../quote/lineFieldProps';
import { SaveOrRemoveButtons } from '../quote/SaveOrRemoveButtons';

interface ExtraMaterialSheetProps {
  /** The material to edit. Without it the sheet adds one, from `item` or by hand. */
  extra?: ExtraMaterial;
  item?: PriceItem;
  onSaved: () => void;
  onClose: () => void;
}

/** A material from the price list takes its cost and unit from there, so the sheet hides them. */
export function ExtraMaterialSheet({ extra, item, onSaved, onClose }: ExtraMaterialSheetProps): ReactElement {
  const editVisit = useEditVisit();
  const isReadOnly = useIsReadOnly();
  const currency = useCompany((state) => state.company.currency);
  const { createId } = useServices();
  const { showToast } = useFeedback();
  const sku = extra?.sku ?? item?.sku ?? null;
  const { form, clearDraft } = useDraftForm({
    draftKey: `${useVisitId()}/extra/${extra?.id ?? `new/${sku ?? ''}`}`,
    schema: extraMaterialSchema,
    defaultValues: getExtraMaterialFields(
      extra ?? { description: item?.description, unit: item?.unit, costMinor: item?.costMinor },
    ),
  });
  const { control } = form;
  const unit = useController({ control, name: 'unit' }).field;

  const handleSave = form.handleSubmit((values) => {
    const saved = extra ? { ...extra, ...values } : createExtraMaterial(createId(), values, item);
    editVisit((visit) => saveExtraMaterial(visit, saved));
    clearDraft();
    onSaved();
  });

  function handleRemove(removed: ExtraMaterial): void {
    editVisit((visit) => removeExtraMaterial(visit, removed.id));
    clearDraft();
    onClose();
    showToast({
      message: 'Material removed',
      onUndo: () => editVisit((visit) => saveExtraMaterial(visit, removed)),
    });
  }

  return (
    <Sheet
      title={extra ? 'Edit the material' : 'Add a material'}
      subtitle={sku === null ? 'In every brand’s quote' : `${sku} · in every brand’s quote`}
      onClose={onClose}
      footer={
        !isReadOnly && (
          <SaveOrRemoveButtons
            addLabel="Add to materials"
            isSaving={form.formState.isSubmitting}
            onSave={handleSave}
            onRemove={extra && (() => handleRemove(extra))}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="description"
        placeholder="Condenser guard"
        {...descriptionProps}
      />
      <FieldRow>
        <FormTextField control={control} name="quantityMilli" {...getQuantityProps(unit.value)} />
        {sku === null && (
          <FormTextField
            control={control}
            name="costMinor"
            {...getMoneyProps('Unit cost', currency)}
            hint="Your mark-up is added"
          />
        )}
      </FieldRow>
      {sku === null && (
        <SegmentedControl
          label="Unit"
          options={unitOptions}
          value={unit.value}
          onChange={unit.onChange}
          isDisabled={isReadOnly}
        />
      )}
    </Sheet>
  );
}
