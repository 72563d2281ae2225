import { offerVariant } from '../quote/variants';
import type { Visit } from '../visit/types';
import { getCurrentRevision } from './quotation';

/**
 * Prepares the visit for the acceptance of one variant. An option printed on the current revision is
 * accepted as it was sent. Any other variant becomes the offered one, which starts the next revision.
 */
export function selectOption(visit: Visit, variantId: string): Visit {
  const revision = getCurrentRevision(visit);
  const isOpenOption =
    revision?.quotation.includesOptions &&
    revision.decision?.kind !== 'accepted' &&
    revision.quotation.variants.some((variant) => variant.id === variantId);
  return isOpenOption ? visit : offerVariant(visit, variantId);
}
