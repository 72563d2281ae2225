import { type ReactElement, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { getSwapOptions } from '../../domain/quote/swapCandidates';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../store/context';
import { useVisit } from '../../store/useVisit';
import { useListQuery } from '../prices/useListQuery';
import { MissingRecordView } from './MissingRecordView';
import { PendingPricesView } from './PendingPricesView';
import { SwapChoices } from './SwapChoices';
import { useVariant } from './useVariant';

const TITLE = 'Choose the unit';

export function SwapUnitScreen({ route }: ScreenProps<'SwapUnit'>): ReactElement {
  const { visitId, variantId, sourceKey } = route.params;
  const { catalogs, visits } = useStores();
  const visit = useVisit((current) => current);
  const variant = useVariant(variantId);
  const query = useListQuery(
    useCallback(() => visits.getState().loadVisitCatalogs(visitId), [visits, visitId]),
  );
  const catalog = useStore(catalogs, (state) => variant && state.catalogs.get(variant.priceBookId));
  const options = useMemo(
    () => variant && catalog && getSwapOptions(visit, variant, catalog, sourceKey),
    [visit, variant, catalog, sourceKey],
  );

  if (variant && !catalog) return <PendingPricesView title={TITLE} query={query} />;
  if (!variant || !catalog || !options) return <MissingRecordView title={TITLE} />;
  return <SwapChoices visit={visit} variant={variant} catalog={catalog} options={options} />;
}
