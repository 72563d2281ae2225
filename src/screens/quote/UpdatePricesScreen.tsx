import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/format';
import { describeChange, formatDifference } from '../../domain/quote/describeLines';
import { calculateLineTotal } from '../../domain/quote/totals';
import type { QuoteVariant } from '../../domain/quote/types';
import { previewPriceUpdate, type CurrentPrices } from '../../domain/quote/updatePrices';
import type { ScreenProps } from '../../navigation/routes';
import { useIsReadOnly, useStores } from '../../store/context';
import { useVisit, useVisitId } from '../../store/useVisit';
import { useListQuery } from '../prices/useListQuery';
import { MissingRecordView } from './MissingRecordView';
import { PendingPricesView } from './PendingPricesView';
import { useVariant } from './useVariant';

const TITLE = 'Update prices';

function PriceUpdatePreview({
  variant,
  prices,
}: {
  variant: QuoteVariant;
  prices: CurrentPrices;
}): ReactElement {
  const navigation = useNavigation();
  const { quotes } = useStores();
  const isReadOnly = useIsReadOnly();
  const visit = useVisit((current) => current);
  // Calculated once, so that the preview does not go blank during the closing transition.
  const [preview] = useState(() => previewPriceUpdate(visit, variant, prices));
  const { updatedVariant, lineChanges, settingChanges, previousTotalMinor, differenceMinor } = preview;
  const { currency, result } = updatedVariant;
  const firstError = result.failedChecks.find((check) => check.severity === 'error');

  function handleUpdate(): void {
    void quotes.updatePrices(visit.id, variant.id, prices);
    navigation.goBack();
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={TITLE}
          subtitle={`${variant.brand} · price list version ${prices.catalog.book.priceListVersion}`}
          leading="close"
        />
      }
      footer={
        <Button label="Use the new prices" variant="action" isDisabled={isReadOnly} onPress={handleUpdate} />
      }
    >
      <SummaryCard
        label="New total"
        value={formatMoney(result.totals.totalMinor, currency)}
        statistics={[
          { label: 'Previous total', value: formatMoney(previousTotalMinor, variant.currency) },
          { label: 'Difference', value: formatDifference(differenceMinor, currency) },
        ]}
      />
      {firstError && (
        <Banner tone="red" title="Incomplete with the new prices" message={firstError.message} />
      )}
      {result.orphanedEdits.map(({ kind, sourceKey, message }) => (
        <Banner key={`${kind}:${sourceKey}`} tone="amber" title="Needs a decision" message={message} />
      ))}
      {settingChanges.length > 0 && (
        <Section title="Settings">
          <RowGroup>
            {settingChanges.map(({ label, previous, current }) => (
              <ListRow key={label} title={label} detail={`Was ${previous}`} value={current} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Lines">
        <RowGroup>
          {lineChanges.length === 0 && <ListRow title="No line changes" />}
          {lineChanges.map((change) => (
            <ListRow
              key={change.sourceKey}
              title={(change.current ?? change.previous)?.description ?? ''}
              detail={describeChange(change, currency)}
              value={change.current ? formatMoney(calculateLineTotal(change.current), currency) : undefined}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="caption">
        Your own prices, swaps, lines and terms are kept. A quote that you have already sent never changes.
      </Text>
    </ScreenLayout>
  );
}

function PriceUpdate({ variant }: { variant: QuoteVariant }): ReactElement {
  const visitId = useVisitId();
  const { quotes } = useStores();
  const { brand } = variant;
  const query = useListQuery(
    useCallback(() => quotes.loadCurrentPrices(visitId, brand), [quotes, visitId, brand]),
  );
  if (!query.data) return <PendingPricesView title={TITLE} query={query} />;
  return <PriceUpdatePreview variant={variant} prices={query.data} />;
}

export function UpdatePricesScreen({ route }: ScreenProps<'UpdatePrices'>): ReactElement {
  const variant = useVariant(route.params.variantId);
  return variant ? <PriceUpdate variant={variant} /> : <MissingRecordView title={TITLE} />;
}
