import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { formatQuantity } from '../../../domain/format';
import { unitTypeLabels } from '../../../domain/labels';
import { MILLI } from '../../../domain/numbers';
import type { LabourCoverage } from '../../../domain/prices/coverage';
import { priceUnitLabels } from '../../../domain/prices/labels';
import { useItemPricing } from '../useItemPricing';

interface LabourRowProps {
  coverage: LabourCoverage;
  onPress: () => void;
}

export function LabourRow({
  coverage: { unitType, items, isCovered, isRequired },
  onPress,
}: LabourRowProps): ReactElement {
  const getPricing = useItemPricing();
  const [item] = items;
  const placeholder = isRequired ? undefined : 'Optional';
  return (
    <ListRow
      title={unitTypeLabels[unitType]}
      detail={item ? `${getPricing(item).sellingPrice} ${priceUnitLabels[item.unit]}` : placeholder}
      value={item && formatQuantity(item.quantityMilli ?? MILLI, item.unit)}
      onPress={onPress}
    >
      {isRequired && !isCovered && (
        <Pill tone={item ? 'amber' : 'red'} label={item ? 'Some brands only' : 'No labour'} />
      )}
    </ListRow>
  );
}
