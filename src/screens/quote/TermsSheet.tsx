import { type ReactElement, useState } from 'react';
import type { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup, type ChoiceOption } from '../../components/ChipGroup';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAutosaveForm } from '../../components/forms/useAutosaveForm';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { currencyNames } from '../../domain/company/currencyNames';
import { formatMoney, getCurrencySymbol } from '../../domain/format';
import { getTermsFields, termsSchema } from '../../domain/quote/fields';
import { calculateMargin } from '../../domain/quote/totals';
import type { Discount, QuoteVariant } from '../../domain/quote/types';
import { setDiscount, setVariantSettings } from '../../domain/quote/variants';
import { useIsReadOnly } from '../../store/context';
import { useVisitId } from '../../store/useVisit';
import { useEditVariant } from './useVariant';

const discountOptions: ChoiceOption<Discount['kind']>[] = [
  { value: 'percent', label: 'Percentage off' },
  { value: 'amount', label: 'Amount off' },
];
const currencyOptions = Object.keys(currencyNames).map((currency) => ({ value: currency, label: currency }));

function applyTerms(variant: QuoteVariant, changes: Partial<z.output<typeof termsSchema>>): QuoteVariant {
  const { discountMilliPercent: milliPercent, discountMinor: amountMinor, ...settings } = changes;
  if (milliPercent !== undefined) {
    return setDiscount(variant, milliPercent === null ? null : { kind: 'percent', milliPercent });
  }
  if (amountMinor !== undefined) {
    return setDiscount(variant, amountMinor === null ? null : { kind: 'amount', amountMinor });
  }
  return setVariantSettings(variant, settings);
}

/** The discount, tax rate, deposit and currency of one variant. Each valid field is saved as it is typed. */
export function TermsSheet({
  variant,
  onClose,
}: {
  variant: QuoteVariant;
  onClose: () => void;
}): ReactElement {
  const { brand, currency, taxName, result } = variant;
  const editVariant = useEditVariant(variant.id);
  const isReadOnly = useIsReadOnly();
  const [discountKind, setDiscountKind] = useState(variant.discount?.kind ?? 'percent');
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const { control } = useAutosaveForm({
    draftKey: `${useVisitId()}/terms/${variant.id}`,
    schema: termsSchema,
    values: getTermsFields(variant),
    onSave: (changes) => editVariant((current) => applyTerms(current, changes)),
  });

  function handleDiscountKind(kind: Discount['kind']): void {
    if (kind === discountKind) return;
    setDiscountKind(kind);
    editVariant((current) => setDiscount(current, null));
  }

  function handleCurrency(chosenCurrency: string): void {
    editVariant((current) => setVariantSettings(current, { currency: chosenCurrency }));
    setIsChoosingCurrency(false);
  }

  const discountField = {
    control,
    label: 'Discount',
    hint: `Taken off before ${taxName}`,
    inputMode: 'decimal',
  } as const;
  return (
    <Sheet
      title={`Discount, ${taxName} and deposit`}
      subtitle={`${brand} only · total ${formatMoney(result.totals.totalMinor, currency)}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SegmentedControl
        label="Kind of discount"
        options={discountOptions}
        value={discountKind}
        onChange={handleDiscountKind}
        isDisabled={isReadOnly}
      />
      {discountKind === 'percent' ? (
        <FormTextField key="percent" name="discountMilliPercent" unit="%" {...discountField} />
      ) : (
        <FormTextField
          key="amount"
          name="discountMinor"
          prefix={getCurrencySymbol(currency)}
          {...discountField}
        />
      )}
      {calculateMargin(result).isBelowCost && (
        <Banner tone="red" icon="trending-down" title="This price is below cost" />
      )}
      <FieldRow>
        <FormTextField
          control={control}
          name="taxRateMilliPercent"
          label={`${taxName} rate`}
          unit="%"
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="depositMilliPercent"
          label="Deposit"
          unit="%"
          inputMode="decimal"
        />
      </FieldRow>
      {isChoosingCurrency ? (
        <ChipGroup label="Currency" options={currencyOptions} value={currency} onChange={handleCurrency} />
      ) : (
        <RowGroup>
          <ListRow
            title={`Currency: ${currency}`}
            detail="Changing it converts no prices"
            onPress={isReadOnly ? undefined : () => setIsChoosingCurrency(true)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
