import { planSystems } from '../capacity/systemPlans';
import { checkLimits } from '../matching/limits';
import { matchSystem } from '../matching/matchSystem';
import type { EquipmentItem, LimitCheck } from '../matching/types';
import type { Visit } from '../visit/types';
import type { PriceCatalog } from './priceCatalog';

export interface BrandConnection {
  brand: string;
  outdoorItem: EquipmentItem | null;
  /** Why the outdoor unit was chosen, or why none was. */
  reason: string;
  /** The port and ratio checks, and any other limit that fails. */
  limits: LimitCheck[];
}

function isShownInSurvey({ code, status }: LimitCheck): boolean {
  return code === 'too_many_indoor_units' || code === 'connection_ratio_out_of_range' || status === 'failed';
}

/** How a multi-split or VRF system connects in each catalog's brand, with the swaps of that brand's variant. */
export function checkConnections(
  visit: Visit,
  systemId: string,
  catalogs: readonly PriceCatalog[],
): BrandConnection[] {
  const plan = planSystems(visit).find(({ system }) => system.id === systemId);
  if (!plan) return [];
  return catalogs.map(({ book, equipment }) => {
    const swaps = visit.variants.find((variant) => variant.priceBookId === book.id)?.edits.swaps ?? {};
    const { outdoorItem, outdoorMatch, measurements } = matchSystem(plan, equipment, swaps);
    const limits = outdoorItem ? checkLimits(outdoorItem, plan.system.type, measurements) : [];
    return {
      brand: book.brand,
      outdoorItem,
      reason: outdoorMatch?.reason ?? '',
      limits: limits.filter(isShownInSurvey),
    };
  });
}
