import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatMetres } from '../../../domain/format';
import { formatTarget, priceUnitLabels } from '../../../domain/prices/labels';
import type { LinkSuggestion } from '../../../domain/prices/suggestLinks';
import { useItemPricing } from '../useItemPricing';

interface SuggestionRowProps {
  suggestion: LinkSuggestion;
  action?: ReactNode;
  onPress?: () => void;
}

export function SuggestionRow({
  suggestion: { item, link },
  action,
  onPress,
}: SuggestionRowProps): ReactElement {
  const { sellingPrice } = useItemPricing()(item);
  const packLengthMm = link.source.kind === 'item' ? link.source.packLengthMm : undefined;
  const soldBy = packLengthMm ? `for ${formatMetres(packLengthMm)}` : priceUnitLabels[item.unit];
  return (
    <ListRow title={formatTarget(link)} detail={item.description} action={action} onPress={onPress}>
      <Text variant="caption">{`${item.sku} · ${sellingPrice} ${soldBy}`}</Text>
    </ListRow>
  );
}
