import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { SummaryCard } from '../../components/SummaryCard';
import { listItemFacts } from '../../domain/prices/describeItem';
import { priceUnitLabels } from '../../domain/prices/labels';
import type { PriceItem } from '../../domain/prices/types';
import { useItemPricing } from './useItemPricing';

interface PriceItemSheetProps {
  item: PriceItem;
  showsCosts: boolean;
  onShowCosts: () => void;
  onClose: () => void;
}

export function PriceItemSheet({
  item,
  showsCosts,
  onShowCosts,
  onClose,
}: PriceItemSheetProps): ReactElement {
  const { cost, markup, sellingPrice } = useItemPricing()(item);
  const costStatistics = [
    { label: 'Cost', value: cost },
    { label: 'Mark-up', value: markup },
  ];
  return (
    <Sheet title={item.description} subtitle={item.sku} onClose={onClose}>
      <SummaryCard
        label={`Selling price ${priceUnitLabels[item.unit]}`}
        value={sellingPrice}
        statistics={showsCosts ? costStatistics : []}
      />
      {!showsCosts && (
        <Button variant="outlined" icon="visibility" label="Show cost and mark-up" onPress={onShowCosts} />
      )}
      <RowGroup>
        {listItemFacts(item).map(({ label, value }) => (
          <ListRow key={label} title={label} value={value} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
