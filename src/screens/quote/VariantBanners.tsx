import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { formatCount } from '../../domain/format';
import { dismissLineChanges, listLineChanges } from '../../domain/quote/lineChanges';
import { calculateMargin } from '../../domain/quote/totals';
import type { QuoteVariant } from '../../domain/quote/types';
import { useIsReadOnly } from '../../store/context';
import { useVisitId } from '../../store/useVisit';
import { ChecksBanner } from './ChecksBanner';
import { useEditVariant, useHasNewerPrices } from './useVariant';

interface VariantBannersProps {
  variant: QuoteVariant;
  onOpenMargin: () => void;
}

export function VariantBanners({ variant, onOpenMargin }: VariantBannersProps): ReactElement {
  const navigation = useNavigation();
  const routeParams = { visitId: useVisitId(), variantId: variant.id };
  const editVariant = useEditVariant(variant.id);
  const isReadOnly = useIsReadOnly();
  const hasNewerPrices = useHasNewerPrices(variant);
  const changeCount = listLineChanges(variant).length;

  return (
    <>
      <ChecksBanner result={variant.result} onPress={() => navigation.navigate('QuoteChecks', routeParams)} />
      {calculateMargin(variant.result).isBelowCost && (
        <Banner tone="red" icon="trending-down" title="This price is below cost" onPress={onOpenMargin} />
      )}
      {hasNewerPrices && !isReadOnly && (
        <Banner
          tone="blue"
          icon="update"
          title="Update prices"
          message="Your price list or settings have changed since this was priced."
          onPress={() => navigation.navigate('UpdatePrices', routeParams)}
        />
      )}
      {changeCount > 0 && (
        <Banner
          tone="amber"
          icon="autorenew"
          title={`${formatCount(changeCount, 'line')} recalculated`}
          actionLabel="Dismiss"
          onPress={isReadOnly ? undefined : () => editVariant(dismissLineChanges)}
        />
      )}
    </>
  );
}
