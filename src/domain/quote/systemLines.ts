import { formatMetres } from '../format';
import { calculateAllowedPipeMm, getPrechargedMm } from '../matching/matchedPipework';
import type { SystemMatch } from '../matching/types';
import type { UnitSlot } from '../matching/unitSlots';
import { describeUnit } from '../materials/calculateMaterials';
import { MILLI } from '../numbers';
import type { PriceCatalog } from './priceCatalog';
import { createPricedLine, createUnpricedLine } from './priceLines';
import type { QuoteLine } from './types';

export const UNMATCHED_DESCRIPTION = 'No matching unit';

export function createEquipmentLine(slot: UnitSlot, catalog: PriceCatalog): QuoteLine {
  const { match, systemId, indoorUnitId, name, unitType, requiredW } = slot;
  const { sourceKey, item, reason } = match;
  const source = {
    sourceKey,
    unit: 'each' as const,
    quantityMilli: MILLI,
    workings: [reason],
    equipment: {
      systemId,
      indoorUnitId,
      capacityW: item?.capacityW ?? null,
      requirement: describeUnit(unitType, requiredW),
    },
    location: name,
  };
  return item
    ? createPricedLine(source, item, catalog.book)
    : createUnpricedLine({
        ...source,
        kind: 'equipment',
        description: UNMATCHED_DESCRIPTION,
        priceTarget: null,
      });
}

/** No line when the pre-charged length is unknown or covers the pipe. */
export function listExtraPipeLines(match: SystemMatch, catalog: PriceCatalog): QuoteLine[] {
  const { totalMm } = match.measurements;
  const prechargedMm = getPrechargedMm(match);
  const allowedMm = calculateAllowedPipeMm(totalMm);
  if (prechargedMm === null || allowedMm <= prechargedMm) return [];

  const source = {
    sourceKey: `extra_pipe:${match.plan.system.id}`,
    unit: 'm' as const,
    quantityMilli: allowedMm - prechargedMm,
    location: match.plan.name,
    workings: [
      `${formatMetres(totalMm)} of pipe + 10% is ${formatMetres(allowedMm)} to the nearest metre`,
      `Less ${formatMetres(prechargedMm)} pre-charged`,
      'Pays for added refrigerant and work. The copper is under Materials',
    ],
  };
  const item = catalog.materialItems.get('extra_pipe');
  if (item) return [createPricedLine(source, item, catalog.book, 'extra_pipe')];
  const priceTarget = { materialKey: 'extra_pipe' } as const;
  return [createUnpricedLine({ ...source, kind: 'extra_pipe', description: 'Extra pipework', priceTarget })];
}
