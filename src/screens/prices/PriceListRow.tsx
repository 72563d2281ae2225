import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { formatCount } from '../../domain/format';
import { usePrices } from './usePrices';

/** The price list's row in Settings. */
export function PriceListRow(): ReactElement {
  const navigation = useNavigation();
  const summary = usePrices((state) => state.summary);
  return (
    <ListRow
      icon="sell"
      title="Price list"
      detail={
        summary
          ? `Version ${summary.version} · ${formatCount(summary.itemCount, 'item')}`
          : 'Not imported yet'
      }
      onPress={() => navigation.navigate(summary ? 'PriceList' : 'PriceImport')}
    >
      {summary && summary.errorCount > 0 && (
        <Pill tone="amber" icon="warning" label={formatCount(summary.errorCount, 'error')} />
      )}
    </ListRow>
  );
}
