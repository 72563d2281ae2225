import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useMarkDraft } from '../../components/canvas/useMarkDraft';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { describeError } from '../../domain/errors';
import type { Mark } from '../../domain/media/types';
import { getCurrentRevision } from '../../domain/sales/quotation';
import { selectOption } from '../../domain/sales/selectOption';
import { isSignatureDrawn, signatureSize, signerSchema } from '../../domain/sales/signature';
import type { ScreenProps } from '../../navigation/routes';
import { useCompany, useFeedback, useIsReadOnly, useStores } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { SignaturePad } from './SignaturePad';
import { VariantSummary } from './VariantSummary';

const noMarks: Mark[] = [];

export function SignQuoteScreen({ navigation, route }: ScreenProps<'SignQuote'>): ReactElement {
  const { visitId, variantId } = route.params;
  const { sales, documents } = useStores();
  const visit = useVisit((current) => current);
  const variant = visit.variants.find(({ id }) => id === variantId);
  if (!variant) throw new Error(`Variant not found: id=${variantId}`);
  const currentCompany = useCompany((state) => state.company);
  const { termsText } =
    getCurrentRevision(selectOption(visit, variantId))?.quotation.company ?? currentCompany;
  const { showToast } = useFeedback();
  const isReadOnly = useIsReadOnly();

  // The total is part of the key, so that a drafted signature never reappears under another price.
  const marksKey = `${visitId}/signature/${variantId}/${variant.result.totals.totalMinor}`;
  const { marks, changeMarks, clearDraft: clearMarksDraft } = useMarkDraft(marksKey, noMarks);
  const [signatureError, setSignatureError] = useState<string>();
  const [isTermsOpen, setIsTermsOpen] = useState(false);
  const { form, clearDraft } = useDraftForm({
    draftKey: `${visitId}/signer`,
    schema: signerSchema,
    defaultValues: { signerName: visit.customerName },
  });
  const { isRunning, errorMessage, runTask } = useTask();

  function handleMarksChange(nextMarks: Mark[]): void {
    changeMarks(nextMarks);
    setSignatureError(undefined);
  }

  async function openSignedCopy(): Promise<void> {
    try {
      const document = await documents.getState().prepareDocument(visitId, 'signed_quote');
      navigation.replace('DocumentPreview', { visitId, documentId: document.id });
    } catch (error) {
      showToast({ message: `The signature is saved, but its PDF was not made. ${describeError(error)}` });
      navigation.replace('Documents', { visitId });
    }
  }

  const acceptQuote = form.handleSubmit(async ({ signerName }) => {
    if (!isSignatureDrawn(marks)) return setSignatureError('Sign in the box to accept');
    if (!(await sales.acceptQuote(visitId, variantId, { ...signatureSize, marks, signerName }))) return;
    clearMarksDraft();
    clearDraft();
    await openSignedCopy();
  });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title="Accept the quote"
          subtitle={visit.siteAddress || visit.customerName}
        />
      }
      footer={
        <>
          {errorMessage !== null && (
            <Banner tone="red" title="The acceptance was not saved" message={errorMessage} />
          )}
          <ButtonRow>
            <Button
              variant="outlined"
              label="Clear"
              isDisabled={marks.length === 0 || isRunning}
              onPress={() => handleMarksChange([])}
            />
            <Button
              variant="action"
              icon="check"
              label="Accept"
              isBusy={isRunning}
              isDisabled={isReadOnly}
              onPress={() => runTask(acceptQuote)}
            />
          </ButtonRow>
        </>
      }
    >
      <VariantSummary variant={variant} />
      <SignaturePad marks={marks} onChange={handleMarksChange} error={signatureError} />
      <FormTextField
        control={form.control}
        name="signerName"
        label="Name of the person signing"
        autoCapitalize="words"
      />
      {termsText !== '' && (
        <RowGroup>
          <ListRow
            icon="gavel"
            title="Terms and exclusions"
            detail="Printed on the signed copy"
            onPress={() => setIsTermsOpen(true)}
          />
        </RowGroup>
      )}
      {isTermsOpen && (
        <Sheet title="Terms and exclusions" onClose={() => setIsTermsOpen(false)}>
          <Text>{termsText}</Text>
        </Sheet>
      )}
    </ScreenLayout>
  );
}
