import { applyPercent, HUNDRED_PERCENT, MILLI, scaleRounded, sumBy } from '../numbers';
import type { Discount, LineValues, QuoteLine, QuoteTotals, QuoteVariant, VariantResult } from './types';

export type TotalsSettings = Pick<QuoteVariant, 'discount' | 'taxRateMilliPercent' | 'depositMilliPercent'>;

/** Installer only. Amounts exclude tax. */
export interface Margin {
  costMinor: number;
  /** The subtotal after the discount. */
  revenueMinor: number;
  profitMinor: number;
  /** Profit as a share of revenue, to a tenth of a percent. `null` without revenue. */
  milliPercent: number | null;
  /** Charged lines with no known cost, which count wholly as profit. */
  uncostedLineCount: number;
  isBelowCost: boolean;
}

export function calculateLineTotal(values: Pick<LineValues, 'quantityMilli' | 'unitPriceMinor'>): number {
  return scaleRounded(values.unitPriceMinor, values.quantityMilli, MILLI);
}

/** A discount never takes the subtotal below zero. */
function calculateDiscount(subtotalMinor: number, discount: Discount | null): number {
  if (!discount || subtotalMinor <= 0) return 0;
  const amountMinor =
    discount.kind === 'amount' ? discount.amountMinor : applyPercent(subtotalMinor, discount.milliPercent);
  return Math.min(amountMinor, subtotalMinor);
}

export function calculateTotals(
  lines: readonly Pick<QuoteLine, 'totalMinor'>[],
  settings: TotalsSettings,
): QuoteTotals {
  const subtotalMinor = sumBy(lines, (line) => line.totalMinor);
  const discountMinor = calculateDiscount(subtotalMinor, settings.discount);
  const taxMinor = applyPercent(subtotalMinor - discountMinor, settings.taxRateMilliPercent);
  const totalMinor = subtotalMinor - discountMinor + taxMinor;
  const depositMinor = applyPercent(totalMinor, settings.depositMilliPercent);
  return {
    subtotalMinor,
    discountMinor,
    taxMinor,
    totalMinor,
    depositMinor,
    balanceMinor: totalMinor - depositMinor,
  };
}

export function calculateMargin({ lines, totals }: VariantResult): Margin {
  const costMinor = sumBy(lines, ({ quantityMilli, unitCostMinor }) =>
    calculateLineTotal({ quantityMilli, unitPriceMinor: unitCostMinor ?? 0 }),
  );
  const revenueMinor = totals.subtotalMinor - totals.discountMinor;
  const profitMinor = revenueMinor - costMinor;
  return {
    costMinor,
    revenueMinor,
    profitMinor,
    milliPercent:
      revenueMinor > 0 ? scaleRounded(profitMinor, HUNDRED_PERCENT / 100, revenueMinor) * 100 : null,
    uncostedLineCount: lines.filter((line) => line.unitCostMinor === null && line.totalMinor > 0).length,
    isBelowCost: profitMinor < 0,
  };
}
