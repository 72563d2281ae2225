import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { emailInputProps, nameInputProps, phoneInputProps } from '../../components/forms/inputProps';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { companySchema, toCompanyFields } from '../../domain/company/settingsSchemas';
import type { ScreenProps } from '../../navigation/routes';
import { useCompany } from '../../store/context';
import { ColorSwatches } from './ColorSwatches';
import { LetterheadPreview } from './LetterheadPreview';
import { LogoRow } from './LogoRow';
import { PricingFields } from './PricingFields';

export function CompanySettingsScreen({ navigation }: ScreenProps<'CompanySettings'>): ReactElement {
  const company = useCompany((state) => state.company);
  const updateCompany = useCompany((state) => state.updateCompany);
  const { control, setValue, handleSubmit } = useAutosaveForm({
    draftKey: 'company',
    schema: companySchema,
    values: toCompanyFields(company),
    onSave: (changes) => void updateCompany(changes),
  });

  return (
    <ScreenLayout
      header={<ScreenHeader title="Company" subtitle="Saved as you type" />}
      footer={<Button label="Done" onPress={() => void handleSubmit(() => navigation.goBack())()} />}
    >
      <FormTextField control={control} name="name" label="Company name" {...nameInputProps} />
      <Section title="Letterhead" spacing="fields">
        <LetterheadPreview company={company} />
        <RowGroup>
          <LogoRow />
        </RowGroup>
        <ColorSwatches
          value={company.primaryColor}
          onChange={(color) => setValue('primaryColor', color, { shouldValidate: true })}
        />
        <FormTextField
          control={control}
          name="primaryColor"
          label="Colour code"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={7}
        />
      </Section>
      <Section title="Contact" spacing="fields">
        <FormTextField
          control={control}
          name="address"
          label="Address"
          {...nameInputProps}
          multiline
          maxLength={300}
        />
        <FormTextField control={control} name="phone" label="Phone" {...phoneInputProps} />
        <FormTextField control={control} name="email" label="E-mail" {...emailInputProps} />
      </Section>
      <PricingFields control={control} />
      <Section title="Foot of every document" spacing="fields">
        <FormTextField
          control={control}
          name="registrationNumbers"
          label="Registration numbers"
          hint="Such as your company, tax and F-gas numbers."
          autoCorrect={false}
          multiline
          minLineCount={2}
          maxLength={300}
        />
        <FormTextField control={control} name="footerText" label="Footer" multiline maxLength={500} />
      </Section>
    </ScreenLayout>
  );
}
