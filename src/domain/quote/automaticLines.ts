import type { SystemPlan } from '../capacity/systemPlans';
import { formatDecimal, formatQuantity } from '../format';
import { unitTypeLabels } from '../labels';
import { MILLI, scaleRounded } from '../numbers';
import type { PriceItem } from '../prices/types';
import { indoorUnitTypes, type IndoorUnitType } from '../survey/types';
import type { AutomaticBasis, PriceCatalog } from './priceCatalog';
import { createPricedLine, createUnpricedLine } from './priceLines';
import type { QuoteLine } from './types';

/** How many of each basis the visit has, in thousandths. A basis with none is absent. */
export type BasisCounts = ReadonlyMap<AutomaticBasis, number>;

const basisNouns: Record<AutomaticBasis, string> = {
  wall: 'wall unit',
  cassette: 'cassette',
  ducted: 'ducted unit',
  floor: 'floor unit',
  outdoor_single: 'outdoor unit',
  outdoor_multi: 'multi-split outdoor unit',
  vrf_outdoor: 'VRF outdoor unit',
  visit: 'job',
  system: 'system',
  indoor_unit: 'indoor unit',
  pipe_metre: 'metre of pipe',
};

export function countBases(plans: readonly SystemPlan[], pipeMm: number): BasisCounts {
  const counts = new Map<AutomaticBasis, number>();
  function add(basis: AutomaticBasis, countMilli = MILLI): void {
    if (countMilli > 0) counts.set(basis, (counts.get(basis) ?? 0) + countMilli);
  }

  for (const { unit } of plans.flatMap((plan) => plan.units)) {
    add(unit.unitType);
    add('indoor_unit');
  }
  for (const plan of plans) add(plan.outdoorUnitType);
  add('system', plans.length * MILLI);
  add('pipe_metre', pipeMm);
  add('visit');
  return counts;
}

function priceAutomaticItem(
  item: PriceItem,
  basis: AutomaticBasis,
  countMilli: number,
  catalog: PriceCatalog,
): QuoteLine {
  const { unit, quantityMilli: rateMilli = MILLI } = item;
  const productMicro = rateMilli * countMilli;
  const quantityMilli =
    unit === 'each'
      ? Math.ceil(productMicro / (MILLI * MILLI)) * MILLI
      : scaleRounded(rateMilli, countMilli, MILLI);
  const rounding = unit === 'each' && quantityMilli * MILLI !== productMicro ? ', rounded up' : '';
  const workings = [
    `${formatQuantity(rateMilli, unit)} per ${basisNouns[basis]} × ${formatDecimal(countMilli, 3)}${rounding}`,
  ];
  return createPricedLine(
    { sourceKey: `auto:${basis}:${item.sku}`, unit, quantityMilli, workings },
    item,
    catalog.book,
  );
}

function createMissingLabourLine(unitType: IndoorUnitType, countMilli: number): QuoteLine {
  return createUnpricedLine({
    sourceKey: `labour:${unitType}`,
    kind: 'labour',
    description: `Installation, ${unitTypeLabels[unitType].toLowerCase()}`,
    unit: 'each',
    quantityMilli: countMilli,
    workings: [`One per ${basisNouns[unitType]}`],
    priceTarget: { unitType },
  });
}

/** One line per automatic row, and an unpriced line for each indoor unit type without a labour row. */
export function listAutomaticLines(counts: BasisCounts, catalog: PriceCatalog): QuoteLine[] {
  const missingLabourLines = indoorUnitTypes.flatMap((unitType) => {
    const countMilli = counts.get(unitType);
    const hasLabour = catalog.automaticItems.get(unitType)?.some((item) => item.category === 'labour');
    return countMilli === undefined || hasLabour ? [] : [createMissingLabourLine(unitType, countMilli)];
  });
  const pricedLines = [...counts].flatMap(([basis, countMilli]) =>
    (catalog.automaticItems.get(basis) ?? []).map((item) =>
      priceAutomaticItem(item, basis, countMilli, catalog),
    ),
  );
  return [...missingLabourLines, ...pricedLines.filter((line) => line.quantityMilli > 0)];
}
