import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { dequal } from 'dequal';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { useTask } from '../../components/useTask';
import { visitDetailsSchema } from '../../domain/visit/detailsSchema';
import type { VisitDetails } from '../../domain/visit/types';
import { useFeedback, useIsReadOnly } from '../../store/context';
import { CustomerFields } from './CustomerFields';
import { DateRow } from './DateRow';
import { LocationRow } from './LocationRow';

interface VisitFormProps {
  title: string;
  submitLabel: string;
  draftKey: string;
  defaultValues: VisitDetails;
  /** Resolves to the visit's ID, or to `null` after a failed write that the app's banner reports. */
  onSave: (details: VisitDetails) => Promise<string | null>;
  /** Leaves the screen. */
  onSaved: (visitId: string) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function VisitForm({
  title,
  submitLabel,
  draftKey,
  defaultValues,
  onSave,
  onSaved,
  children,
}: VisitFormProps): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { confirm } = useFeedback();
  const { isRunning, errorMessage, runTask } = useTask();
  const { form, clearDraft } = useDraftForm({ draftKey, schema: visitDetailsSchema, defaultValues });
  const { control } = form;
  const hasChanges = useWatch({ control, compute: (values) => !dequal(values, defaultValues) });
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges && !isReadOnly, ({ data: { action } }) => {
    if (isSavedRef.current) return navigation.dispatch(action);
    void confirm({
      title: 'Discard these details?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      clearDraft();
      navigation.dispatch(action);
    });
  });

  async function saveDetails(details: VisitDetails): Promise<void> {
    if (isSavedRef.current) return;
    const visitId = await onSave(details);
    if (visitId === null) return;
    isSavedRef.current = true;
    clearDraft();
    onSaved(visitId);
  }

  const footer = (
    <>
      {errorMessage !== null && <Banner tone="red" title="The visit was not saved" message={errorMessage} />}
      <Button
        variant="action"
        label={submitLabel}
        isBusy={isRunning}
        isDisabled={isReadOnly}
        onPress={() => runTask(form.handleSubmit(saveDetails))}
      />
    </>
  );

  return (
    <ScreenLayout header={<ScreenHeader title={title} leading="close" />} footer={footer}>
      {children}
      <CustomerFields control={control} focusesName={defaultValues.customerName === ''} />
      <Section title="Visit">
        <RowGroup>
          <Controller
            control={control}
            name="visitDate"
            render={({ field }) => <DateRow value={field.value} onChange={field.onChange} />}
          />
          <Controller
            control={control}
            name="location"
            render={({ field }) => <LocationRow value={field.value} onChange={field.onChange} />}
          />
        </RowGroup>
      </Section>
      <FormTextField
        control={control}
        name="requirements"
        label="Customer requirements"
        placeholder="Quiet at night, heating too, no trunking at the front"
        multiline
        maxLength={5000}
      />
    </ScreenLayout>
  );
}
