import { dequal } from 'dequal/lite';
import type { Visit } from '../visit/types';
import { calculateVariant, prepareQuoteBasis } from './calculateVariant';
import type { PriceCatalog } from './priceCatalog';

/**
 * A variant whose catalog is absent is left as it is. A variant whose result is unchanged keeps its
 * identity, and so does `visit` when all of them do.
 */
export function recalculateVariants(
  visit: Visit,
  catalogsByBookId: ReadonlyMap<string, PriceCatalog>,
): Visit {
  if (visit.variants.length === 0) return visit;
  const basis = prepareQuoteBasis(visit);
  const variants = visit.variants.map((variant) => {
    const catalog = catalogsByBookId.get(variant.priceBookId);
    if (!catalog) return variant;
    const result = calculateVariant(basis, variant, catalog);
    return dequal(result, variant.result) ? variant : { ...variant, result };
  });
  return variants.every((variant, index) => variant === visit.variants[index])
    ? visit
    : { ...visit, variants };
}
