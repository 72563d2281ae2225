import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatMoney, formatPercent } from '../../domain/format';
import type { QuoteVariant } from '../../domain/quote/types';
import { removeVariant, restoreVariant } from '../../domain/quote/variants';
import { useFeedback, useIsReadOnly } from '../../store/context';
import { useEditVisit, useVisit } from '../../store/useVisit';

interface TermsSectionProps {
  variant: QuoteVariant;
  onOpenTerms: () => void;
  onOpenMargin: () => void;
}

export function TermsSection({ variant, onOpenTerms, onOpenMargin }: TermsSectionProps): ReactElement {
  const { brand, currency, taxName, result } = variant;
  const variants = useVisit((visit) => visit.variants);
  const editVisit = useEditVisit();
  const isReadOnly = useIsReadOnly();
  const { showToast } = useFeedback();
  const { discountMinor } = result.totals;
  const terms = [
    discountMinor > 0 ? `${formatMoney(discountMinor, currency)} off` : 'No discount',
    `${formatPercent(variant.taxRateMilliPercent)} ${taxName}`,
    `${formatPercent(variant.depositMilliPercent)} deposit`,
  ];

  function handleRemove(): void {
    editVisit((visit) => removeVariant(visit, variant.id));
    showToast({
      message: `${brand} removed`,
      onUndo: () => editVisit((visit) => restoreVariant(visit, variants, variant)),
    });
  }

  return (
    <Section title="Pricing">
      <RowGroup>
        <ListRow
          icon="percent"
          title={`Discount, ${taxName} and deposit`}
          detail={terms.join(' · ')}
          onPress={onOpenTerms}
        />
        <ListRow
          icon="visibility"
          title="Cost and margin"
          detail="For your eyes only"
          onPress={onOpenMargin}
        />
      </RowGroup>
      {!isReadOnly && (
        <Button label={`Remove ${brand}`} variant="plain" icon="delete-outline" onPress={handleRemove} />
      )}
    </Section>
  );
}
