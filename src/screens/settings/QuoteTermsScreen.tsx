import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { DEFAULT_EMAIL_TEXT } from '../../documents/mailDraft';
import { quoteTermsSchema, toQuoteTermsFields } from '../../domain/company/settingsSchemas';
import type { ScreenProps } from '../../navigation/routes';
import { useCompany } from '../../store/context';

export function QuoteTermsScreen({ navigation }: ScreenProps<'QuoteTerms'>): ReactElement {
  const company = useCompany((state) => state.company);
  const updateCompany = useCompany((state) => state.updateCompany);
  const { control, handleSubmit } = useAutosaveForm({
    draftKey: 'quote-terms',
    schema: quoteTermsSchema,
    values: toQuoteTermsFields(company),
    onSave: (changes) => void updateCompany(changes),
  });

  return (
    <ScreenLayout
      header={<ScreenHeader title="Quote terms" subtitle="Saved as you type" />}
      footer={<Button label="Done" onPress={() => void handleSubmit(() => navigation.goBack())()} />}
    >
      <Section title="Printed on quotes" spacing="fields">
        <FormTextField
          control={control}
          name="validityDays"
          label="Valid for"
          unit="days"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="termsText"
          minLineCount={6}
          label="Terms and exclusions"
          hint="Printed in your own words. Quotes already sent keep their terms."
          multiline
          maxLength={20_000}
        />
        <FormTextField
          control={control}
          name="paymentDetails"
          label="Payment details"
          hint="How the customer pays the deposit and the balance."
          multiline
          maxLength={1000}
        />
      </Section>
      <Section title="Sent with quotes" spacing="fields">
        <FormTextField
          control={control}
          name="emailText"
          label="E-mail text"
          placeholder={DEFAULT_EMAIL_TEXT}
          hint="{customer}, {company} and {quote} are filled in for you. Leave it blank to use the text shown."
          multiline
          minLineCount={9}
          maxLength={5000}
        />
      </Section>
    </ScreenLayout>
  );
}
