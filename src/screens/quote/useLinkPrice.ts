import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { describeError } from '../../domain/errors';
import type { LinkTarget } from '../../domain/prices/types';
import type { QuoteVariant } from '../../domain/quote/types';
import { useFeedback, useStores } from '../../store/context';
import { useVisitId } from '../../store/useVisit';
import { usePriceList } from './useVariant';

/**
 * Opens the link screen for an unpriced line, and prices `variant` with the new link on return. If other
 * prices have changed too, the installer sees the preview first.
 */
export function useLinkPrice({ id: variantId }: QuoteVariant): (target: LinkTarget) => void {
  const navigation = useNavigation();
  const visitId = useVisitId();
  const list = usePriceList();
  const { quotes } = useStores();
  const { showToast } = useFeedback();
  const previousLinksRevision = useRef<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const linksRevision = previousLinksRevision.current;
      if (linksRevision === null) return;
      previousLinksRevision.current = null;
      quotes.applyNewLinks(visitId, variantId, linksRevision).then(
        (outcome) => {
          if (outcome === 'needs_preview') navigation.navigate('UpdatePrices', { visitId, variantId });
        },
        (error: unknown) => showToast({ message: describeError(error) }),
      );
    }, [navigation, quotes, showToast, variantId, visitId]),
  );

  return (target) => {
    previousLinksRevision.current = list?.linksRevision ?? null;
    navigation.navigate('LinkMaterials', { target });
  };
}
