import { formatKilowatts, formatMoney, formatPercent } from '../format';
import type { QuoteTotals, QuoteVariant } from '../quote/types';
import type { Survey } from '../survey/types';
import { listOptions } from './quotation';
import { listRoomEquipment, type RoomEquipment } from './roomEquipment';

export interface ComparisonCell {
  title: string;
  detail: string;
}

export interface ComparisonRow {
  id: string;
  title: string;
  /** One per variant, in the same order. */
  cells: ComparisonCell[];
}

/** The variants that a customer can accept, the offered one first. */
export function listAcceptableVariants(variants: QuoteVariant[]): QuoteVariant[] {
  return listOptions(variants).filter((variant) => variant.result.isComplete);
}

function describeEquipment({ id, line, isOutdoor }: RoomEquipment, variant: QuoteVariant): ComparisonCell {
  if (line) {
    const capacityW = line.equipment?.capacityW ?? null;
    return capacityW === null
      ? { title: line.description, detail: '' }
      : { title: formatKilowatts(capacityW), detail: line.sku ?? '' };
  }
  const isRemoved =
    !isOutdoor ||
    variant.result.removedLines.some(
      ({ equipment }) => equipment?.systemId === id && equipment.indoorUnitId === null,
    );
  return isRemoved ? { title: 'Not supplied', detail: '' } : { title: 'Included', detail: 'Part of the set' };
}

function compareEquipment(survey: Survey, variants: QuoteVariant[]): ComparisonRow[] {
  const rows = new Map<string, ComparisonRow>();
  for (const variant of variants) {
    for (const equipment of listRoomEquipment(survey, variant)) {
      const { id, location, unitLabel } = equipment;
      const row = rows.get(id) ?? { id, title: `${location} · ${unitLabel}`, cells: [] };
      row.cells.push(describeEquipment(equipment, variant));
      rows.set(id, row);
    }
  }
  return [...rows.values()];
}

function comparePayments(variants: QuoteVariant[]): ComparisonRow[] {
  function buildRow(
    title: string,
    field: keyof QuoteTotals,
    getDetail: (variant: QuoteVariant) => string,
  ): ComparisonRow {
    const cells = variants.map((variant) => ({
      title: formatMoney(variant.result.totals[field], variant.currency),
      detail: getDetail(variant),
    }));
    return { id: field, title, cells };
  }
  const hasDiscount = variants.some((variant) => variant.result.totals.discountMinor > 0);
  return [
    ...(hasDiscount ? [buildRow('Discount included', 'discountMinor', () => '')] : []),
    buildRow('Deposit', 'depositMinor', (variant) => formatPercent(variant.depositMilliPercent)),
    buildRow('Balance', 'balanceMinor', () => ''),
  ];
}

/** What each variant installs in each location, then its payments. It holds no costs. */
export function compareVariants(survey: Survey, variants: QuoteVariant[]): ComparisonRow[] {
  return [...compareEquipment(survey, variants), ...comparePayments(variants)];
}
