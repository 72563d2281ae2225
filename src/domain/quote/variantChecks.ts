import { formatKilowatts, formatQuantity } from '../format';
import { describeFailedLimit } from '../matching/describeLimits';
import { limitSeverities } from '../matching/limits';
import type { UnitSlot } from '../matching/unitSlots';
import type { LinkTarget } from '../prices/types';
import type { SurveyTarget } from '../survey/completeness';
import { getMaterialPriceKey, type PriceCatalog } from './priceCatalog';
import { createCheck } from './surveyChecks';
import type { FailedCheck, QuoteLine, SystemReport } from './types';

/**
 * A unit without a match, or a swapped unit that is too small. `unmatchedKeys` holds the equipment lines
 * that have no price. Removing such a line does not resolve it, since the system would lack a unit.
 */
export function checkUnitSlot(slot: UnitSlot, unmatchedKeys: ReadonlySet<string>): FailedCheck[] {
  const { match, name, requiredW, minimumW, systemId, indoorUnitId } = slot;
  // `checkSurvey` reports a unit whose capacity is unknown.
  if (requiredW === null || minimumW === null) return [];
  const surveyTarget: SurveyTarget = {
    kind: 'system',
    systemId,
    ...(indoorUnitId && { unitId: indoorUnitId }),
  };
  const subject = { sourceKey: match.sourceKey, surveyTarget };
  if (unmatchedKeys.has(match.sourceKey)) {
    const message = `${name} needs ${formatKilowatts(requiredW)}. ${match.reason}.`;
    return [createCheck('error', 'no_matching_unit', message, subject)];
  }
  if (!match.isSwapped || !match.item || match.item.capacityW >= minimumW) return [];
  const { sku, capacityW } = match.item;
  const message = `${name} needs at least ${formatKilowatts(minimumW)}, but ${sku} gives ${formatKilowatts(capacityW)}.`;
  return [createCheck('warning', 'unit_undersized', message, subject)];
}

export function checkSystemReport(report: SystemReport): FailedCheck[] {
  const { name, systemId, outdoorSku, outdoorSourceKey: sourceKey } = report;
  return report.limits
    .filter((limit) => limit.status === 'failed')
    .map((limit) => {
      const message = `${name}: ${describeFailedLimit(limit, outdoorSku ?? 'the outdoor unit')}`;
      return createCheck(limitSeverities[limit.code], limit.code, message, {
        sourceKey,
        surveyTarget: { kind: 'system', systemId },
      });
    });
}

function explainPack(target: LinkTarget, catalog: PriceCatalog): string {
  if ('unitType' in target) return '';
  const item = catalog.packItems.get(getMaterialPriceKey(target.materialKey, target.pipeSize ?? null));
  return item ? ` ${item.sku} is not priced by the metre: link it and give its length.` : '';
}

/** A line without a `priceTarget` is pipe of an unknown size, which `checkSurvey` reports. */
export function checkPrices(lines: readonly QuoteLine[], catalog: PriceCatalog): FailedCheck[] {
  return lines.flatMap(({ pricing, priceTarget, sourceKey, description, quantityMilli, unit }) => {
    if (pricing !== 'unpriced' || !priceTarget) return [];
    const code = 'unitType' in priceTarget ? 'missing_labour' : 'unpriced_material';
    const message = `${description} (${formatQuantity(quantityMilli, unit)}) has no price.`;
    return [createCheck('error', code, message + explainPack(priceTarget, catalog), { sourceKey })];
  });
}

/** Lines that cost the customer nothing although the installer has not marked them as not charged. */
export function checkZeroPrices(lines: readonly QuoteLine[]): FailedCheck[] {
  return lines
    .filter((line) => line.pricing === 'priced' && line.unitPriceMinor === 0)
    .map(({ description, sourceKey }) =>
      createCheck('warning', 'zero_price', `${description} has a price of zero.`, { sourceKey }),
    );
}
