import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatCount, formatMoney, formatPercent } from '../../domain/format';
import { calculateMargin } from '../../domain/quote/totals';
import type { QuoteVariant } from '../../domain/quote/types';

export function MarginSheet({
  variant,
  onClose,
}: {
  variant: QuoteVariant;
  onClose: () => void;
}): ReactElement {
  const { brand, currency, taxName, result } = variant;
  const { revenueMinor, costMinor, profitMinor, milliPercent, uncostedLineCount, isBelowCost } =
    calculateMargin(result);
  return (
    <Sheet
      title="Cost and margin"
      subtitle={`${brand} · never shown on a customer’s document`}
      onClose={onClose}
    >
      {isBelowCost && <Banner tone="red" icon="trending-down" title="This price is below cost" />}
      <RowGroup>
        <ListRow
          title="Price"
          detail={`After any discount, before ${taxName}`}
          value={formatMoney(revenueMinor, currency)}
        />
        <ListRow
          title="Cost"
          detail="Equipment, materials and labour"
          value={formatMoney(costMinor, currency)}
        />
        <ListRow
          title={isBelowCost ? 'Loss' : 'Profit'}
          value={formatMoney(Math.abs(profitMinor), currency)}
        />
        {milliPercent !== null && <ListRow title="Margin" value={formatPercent(milliPercent)} />}
      </RowGroup>
      {uncostedLineCount > 0 && (
        <Text variant="caption">
          No cost is known for {formatCount(uncostedLineCount, 'line')} that you priced yourself, so the real
          margin may be lower.
        </Text>
      )}
    </Sheet>
  );
}
