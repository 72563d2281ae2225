import type { ReactElement } from 'react';

import { Pill } from '../../components/Pill';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import type { DocumentSource } from '../../documents/documentContent';
import { formatMoney } from '../../domain/format';
import type { QuoteVariant } from '../../domain/quote/types';
import { getQuoteProgress } from '../../domain/sales/quoteProgress';

interface QuotedVariantCardProps {
  source: DocumentSource;
  variant: QuoteVariant;
}

/** Which variant and revision the documents will print. */
export function QuotedVariantCard({ source, variant }: QuotedVariantCardProps): ReactElement {
  const { title, detail } = getQuoteProgress(source.visit, source.today);
  return (
    <SummaryCard
      label={`${variant.brand} quote`}
      value={formatMoney(variant.result.totals.totalMinor, variant.currency)}
      badge={!variant.result.isComplete && <Pill tone="red" label="Draft" />}
    >
      <Text variant="caption" color="secondaryOnDark">
        {title} · {detail}
      </Text>
    </SummaryCard>
  );
}
