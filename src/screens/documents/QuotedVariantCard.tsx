import type { ReactElement } from 'react';

import { Pill } from '../../components/Pill';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/format';
import type { QuoteVariant } from '../../domain/quote/types';
import { formatQuoteNumber, getCurrentRevision, getRevisionNumber } from '../../domain/sales/quotation';
import type { Visit } from '../../domain/visit/types';

/** Which variant and revision the documents will print. */
export function QuotedVariantCard({ visit, variant }: { visit: Visit; variant: QuoteVariant }): ReactElement {
  const captions = [
    visit.quoteNumber !== null && formatQuoteNumber(visit.quoteNumber),
    `Revision ${getRevisionNumber(visit)}`,
    getCurrentRevision(visit)?.sentAt ? 'Sent' : 'Not sent yet',
  ];
  return (
    <SummaryCard
      label={`${variant.brand} quote`}
      value={formatMoney(variant.result.totals.totalMinor, variant.currency)}
      badge={!variant.result.isComplete && <Pill tone="red" label="Draft" />}
    >
      <Text variant="caption" color="secondaryOnDark">
        {captions.filter(Boolean).join(' · ')}
      </Text>
    </SummaryCard>
  );
}
