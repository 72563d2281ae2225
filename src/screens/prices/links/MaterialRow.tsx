import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import type { MaterialCoverage } from '../../../domain/prices/coverage';
import { formatTarget } from '../../../domain/prices/labels';
import { findMaterialLink } from '../../../domain/prices/links';
import { useItemPricing } from '../useItemPricing';
import { usePrices } from '../usePrices';

interface MaterialRowProps {
  coverage: MaterialCoverage;
  onPress?: () => void;
}

/** A material, with the row that prices it now. */
export function MaterialRow({
  coverage: { target, items, isCovered },
  onPress,
}: MaterialRowProps): ReactElement {
  const source = usePrices((state) => findMaterialLink(state.links, target)?.source);
  const getPricing = useItemPricing();
  const [item] = items;
  const lostSku = source?.kind === 'item' && !item?.isLinked ? source.sku : null;
  return (
    <ListRow
      title={formatTarget(target)}
      detail={source?.kind === 'typed' ? 'Your own price' : item?.description}
      value={item && `${getPricing(item).sellingPrice}${item.unit === 'm' ? '/m' : ''}`}
      onPress={onPress}
    >
      {lostSku !== null && (
        <Pill tone="amber" icon="link-off" label={`${lostSku} is no longer in your list`} />
      )}
      {!isCovered && <Pill tone={item ? 'amber' : 'red'} label={item ? 'Some brands only' : 'No price'} />}
    </ListRow>
  );
}
