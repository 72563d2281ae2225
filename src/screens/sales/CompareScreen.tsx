import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Text } from '../../components/Text';
import { compareVariants, listAcceptableVariants } from '../../domain/sales/comparison';
import { getAcceptedVariant, getCurrentRevision, isSigned } from '../../domain/sales/quotation';
import { getQuoteProgress } from '../../domain/sales/quoteProgress';
import type { ScreenProps } from '../../navigation/routes';
import { useIsReadOnly, useToday } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { ComparisonTable } from './ComparisonTable';

export function CompareScreen({ navigation }: ScreenProps<'Compare'>): ReactElement {
  const visit = useVisit((current) => current);
  const isReadOnly = useIsReadOnly();
  const progress = getQuoteProgress(visit, useToday());
  const revision = getCurrentRevision(visit);
  const [selectedId, setSelectedId] = useState(getAcceptedVariant(revision)?.id);
  const variants = listAcceptableVariants(visit.variants);
  const selected = variants.find((variant) => variant.id === selectedId) ?? variants[0];
  const header = <ScreenHeader title="Your options" subtitle={visit.siteAddress || visit.customerName} />;

  if (!selected) {
    return (
      <ScreenLayout header={header}>
        <MessageView
          illustration="split"
          title="Nothing to compare yet"
          message="A brand appears here once its quote has passed the checks."
        >
          <Button label="Back to the quote" onPress={() => navigation.goBack()} />
        </MessageView>
      </ScreenLayout>
    );
  }

  const hiddenBrands = visit.variants
    .filter((variant) => !variants.includes(variant))
    .map((variant) => variant.brand);
  return (
    <ScreenLayout
      header={header}
      footer={
        !isSigned(revision) && (
          <Button
            variant="action"
            icon="draw"
            label={`Choose ${selected.brand} and sign`}
            isDisabled={isReadOnly}
            onPress={() => navigation.navigate('SignQuote', { visitId: visit.id, variantId: selected.id })}
          />
        )
      }
    >
      {progress.stage === 'accepted' && (
        <Banner tone="green" title={progress.title} message={progress.detail} />
      )}
      <ComparisonTable
        variants={variants}
        rows={compareVariants(visit, variants)}
        selectedId={selected.id}
        onSelect={setSelectedId}
      />
      <Text variant="caption" align="center">
        Totals cover the equipment, materials and labour in the quote.
      </Text>
      {hiddenBrands.length > 0 && (
        <Text variant="caption" align="center">
          Not ready to offer: {hiddenBrands.join(', ')}.
        </Text>
      )}
    </ScreenLayout>
  );
}
