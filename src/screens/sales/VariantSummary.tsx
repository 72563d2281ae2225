import type { ReactElement } from 'react';

import { SummaryCard } from '../../components/SummaryCard';
import { formatMoney, formatPercent } from '../../domain/format';
import type { QuoteVariant } from '../../domain/quote/types';

/** The figures that a customer agrees to. */
export function VariantSummary({ variant }: { variant: QuoteVariant }): ReactElement {
  const {
    brand,
    currency,
    taxName,
    result: { totals },
  } = variant;
  return (
    <SummaryCard
      label={`${brand} · total`}
      value={formatMoney(totals.totalMinor, currency)}
      statistics={[
        {
          label: `${taxName} ${formatPercent(variant.taxRateMilliPercent)}`,
          value: formatMoney(totals.taxMinor, currency),
        },
        {
          label: `Deposit ${formatPercent(variant.depositMilliPercent)}`,
          value: formatMoney(totals.depositMinor, currency),
        },
        { label: 'Balance', value: formatMoney(totals.balanceMinor, currency) },
      ]}
    />
  );
}
