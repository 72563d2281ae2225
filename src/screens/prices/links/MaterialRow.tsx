import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import type { MaterialCoverage } from '../../../domain/prices/coverage';
import { formatTarget } from '../../../domain/prices/labels';
import { listMaterialSources } from '../../../domain/prices/links';
import type { PriceBookItem } from '../../../domain/prices/types';
import { useItemPricing } from '../useItemPricing';
import { usePrices } from '../usePrices';

interface MaterialRowProps {
  coverage: MaterialCoverage;
  onPress?: () => void;
}

function describeSource({ hasInternalSku, description, brand }: PriceBookItem): string {
  if (hasInternalSku) return 'Your own price';
  return brand ? `For ${brand}: ${description}` : description;
}

/** A material, with the row that prices it now. */
export function MaterialRow({
  coverage: { target, items, isCovered },
  onPress,
}: MaterialRowProps): ReactElement {
  const links = usePrices((state) => state.links);
  const getPricing = useItemPricing();
  const [item] = items;
  const linkedItems = items.filter(({ isLinked }) => isLinked);
  const shownItems = linkedItems.length > 0 ? linkedItems : items.slice(0, 1);
  const lostSku = listMaterialSources(links, target)
    .filter((source) => source.kind === 'item')
    .find((source) => !linkedItems.some(({ sku }) => sku === source.sku))?.sku;
  return (
    <ListRow
      title={formatTarget(target)}
      detail={shownItems.map(describeSource).join('\n')}
      value={item && `${getPricing(item).sellingPrice}${item.unit === 'm' ? '/m' : ''}`}
      onPress={onPress}
    >
      {lostSku !== undefined && (
        <Pill tone="amber" icon="link-off" label={`${lostSku} is no longer in your list`} />
      )}
      {!isCovered && <Pill tone={item ? 'amber' : 'red'} label={item ? 'Some brands only' : 'No price'} />}
    </ListRow>
  );
}
