import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FieldRow } from '../../components/forms/FieldRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { CompanyFields, CompanyValues } from '../../domain/company/settingsSchemas';
import { CurrencyRow } from './CurrencyRow';

const percentProps = { unit: '%', inputMode: 'decimal' } as const;

export function PricingFields({
  control,
}: {
  control: Control<CompanyFields, unknown, CompanyValues>;
}): ReactElement {
  return (
    <Section title="Pricing" spacing="fields">
      <RowGroup>
        <CurrencyRow />
      </RowGroup>
      <FieldRow>
        <FormTextField control={control} name="taxName" label="Tax name" autoCorrect={false} maxLength={20} />
        <FormTextField control={control} name="taxRateMilliPercent" label="Tax rate" {...percentProps} />
      </FieldRow>
      <FieldRow>
        <FormTextField control={control} name="depositMilliPercent" label="Deposit" {...percentProps} />
        <FormTextField
          control={control}
          name="defaultMarkupMilliPercent"
          label="Default mark-up"
          {...percentProps}
        />
      </FieldRow>
      <Text variant="caption">
        The default mark-up applies where your price list gives none. Existing quotes keep their figures until
        you update their prices.
      </Text>
    </Section>
  );
}
