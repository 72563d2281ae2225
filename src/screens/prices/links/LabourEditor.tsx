import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useDraftForm } from '../../../components/forms/useDraftForm';
import { OptionCard } from '../../../components/OptionCard';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Section } from '../../../components/Section';
import { theme } from '../../../constants/theme';
import { formatFieldValue } from '../../../domain/fieldSchemas';
import { getCurrencySymbol } from '../../../domain/format';
import { unitTypeLabels } from '../../../domain/labels';
import type { LabourCoverage, PriceCoverage } from '../../../domain/prices/coverage';
import { getLabourFormValues, labourSchema, listRateOptions } from '../../../domain/prices/linkForms';
import type { PriceLinks } from '../../../domain/prices/types';
import type { UnitType } from '../../../domain/survey/types';
import { useCompany, useIsReadOnly } from '../../../store/context';
import type { LinkCandidates } from '../../../store/priceStore';
import { useItemPricing } from '../useItemPricing';
import { usePrices } from '../usePrices';
import { useSaveLinks } from './useSaveLinks';

interface LabourEditorProps {
  /** The unit type that the installer came to set. */
  unitType: UnitType;
  coverage: PriceCoverage;
  candidates: LinkCandidates;
}

/** The hours that apply while the field is blank. */
function getListHours({ items: [item], unitType }: LabourCoverage, links: PriceLinks): string {
  const isFromList = item?.unit === 'hour' && !(unitType in links.labourHoursMilli);
  return isFromList ? formatFieldValue(item.quantityMilli ?? null, 3) : '';
}

export function LabourEditor({ unitType, coverage, candidates }: LabourEditorProps): ReactElement {
  const links = usePrices((state) => state.links);
  const listId = usePrices((state) => state.summary?.id);
  const currency = useCompany((state) => state.company.currency);
  const isReadOnly = useIsReadOnly();
  const getPricing = useItemPricing();
  const { isSaving, errorMessage, saveLinks } = useSaveLinks();
  const rateOptions = useMemo(
    () => listRateOptions(links, candidates.items, candidates.suggestions.labourRates),
    [links, candidates],
  );
  const { form, clearDraft } = useDraftForm({
    draftKey: `labour/${listId}`,
    schema: labourSchema,
    defaultValues: getLabourFormValues(links, rateOptions),
  });
  const rateSku = useController({ control: form.control, name: 'rateSku' }).field;

  const handleSave = (): void =>
    void form.handleSubmit((labour) => saveLinks((current) => ({ ...current, ...labour }), clearDraft))();

  const handleChooseRate = (sku: string): void => {
    rateSku.onChange(sku);
    // The field is hidden while a row is chosen, so it must not hold text that fails validation.
    if (sku !== '') form.setValue('typedRate', '');
  };

  const getHint = (labour: LabourCoverage): string | undefined => {
    if (labour.unitType in links.labourHoursMilli) return undefined;
    if (labour.isCovered) return 'Blank uses the labour in your price list.';
    return labour.isRequired ? undefined : 'Optional';
  };

  const footer = (
    <>
      {errorMessage && <Banner tone="red" title="Your labour wasn’t saved" message={errorMessage} />}
      <Button variant="action" label="Save" isBusy={isSaving} isDisabled={isReadOnly} onPress={handleSave} />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Labour" subtitle="Hours per unit × your hourly rate" />}
      footer={footer}
    >
      <Section title="Hourly rate" spacing="fields">
        {rateOptions.length > 0 && (
          <View role="radiogroup" aria-label="Hourly rate" style={styles.options}>
            {rateOptions.map((item) => (
              <OptionCard
                key={item.sku}
                title={item.description}
                detail={item.sku}
                value={getPricing(item).sellingPrice}
                isSelected={rateSku.value === item.sku}
                isDisabled={isReadOnly}
                onPress={() => handleChooseRate(item.sku)}
              />
            ))}
            <OptionCard
              title="My own rate"
              isSelected={rateSku.value === ''}
              isDisabled={isReadOnly}
              onPress={() => handleChooseRate('')}
            />
          </View>
        )}
        {rateSku.value === '' && (
          <FormTextField
            control={form.control}
            name="typedRate"
            label="Rate you charge per hour"
            hint="Before tax. No mark-up is added."
            prefix={getCurrencySymbol(currency)}
            inputMode="decimal"
          />
        )}
      </Section>
      <Section title="Hours to install one unit" spacing="fields">
        {coverage.labour.map((labour) => (
          <FormTextField
            key={labour.unitType}
            control={form.control}
            name={labour.unitType}
            label={unitTypeLabels[labour.unitType]}
            placeholder={getListHours(labour, links)}
            hint={getHint(labour)}
            unit="hours"
            inputMode="decimal"
            autoFocus={labour.unitType === unitType && rateSku.value !== '' && !labour.isCovered}
          />
        ))}
      </Section>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: theme.spacing.md },
});
