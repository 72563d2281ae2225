import { loadQuotedVisit } from '../../../dev/fixtures/quoteCases';
import { calculateLineTotal, calculateMargin, calculateTotals, type TotalsSettings } from './totals';
import type { QuoteTotals } from './types';

function totalLines(totalsMinor: number[], settings: Partial<TotalsSettings> = {}): QuoteTotals {
  const lines = totalsMinor.map((totalMinor) => ({ totalMinor }));
  return calculateTotals(lines, {
    discount: null,
    taxRateMilliPercent: 0,
    depositMilliPercent: 0,
    ...settings,
  });
}

describe('rounding', () => {
  test('three lines of 0.5 × 10.01 are 5.01 each and 15.03 in all', () => {
    const lineMinor = calculateLineTotal({ quantityMilli: 500, unitPriceMinor: 1001 });

    expect([lineMinor, totalLines([lineMinor, lineMinor, lineMinor]).subtotalMinor]).toEqual([501, 1503]);
  });

  test('1.5 × 10.03 and 1.5 × −10.03 cancel', () => {
    const linesMinor = [1003, -1003].map((unitPriceMinor) =>
      calculateLineTotal({ quantityMilli: 1500, unitPriceMinor }),
    );

    expect([...linesMinor, totalLines(linesMinor).subtotalMinor]).toEqual([1505, -1505, 0]);
  });

  test('tax is rounded once, on the subtotal', () => {
    expect(totalLines([1002, 1002, 1002], { taxRateMilliPercent: 20_000 }).taxMinor).toBe(601);
  });

  test('30% of 1,000.05 is a deposit of 300.02 and a balance of 700.03', () => {
    expect(totalLines([100_005], { depositMilliPercent: 30_000 })).toMatchObject({
      depositMinor: 30_002,
      balanceMinor: 70_003,
    });
  });
});

describe('a discount', () => {
  test('comes off before tax', () => {
    const totals = totalLines([100_000], {
      discount: { kind: 'percent', milliPercent: 10_000 },
      taxRateMilliPercent: 20_000,
    });

    expect(totals).toMatchObject({ discountMinor: 10_000, taxMinor: 18_000, totalMinor: 108_000 });
  });

  test('never exceeds the subtotal', () => {
    expect(totalLines([5000], { discount: { kind: 'amount', amountMinor: 9000 } })).toMatchObject({
      discountMinor: 5000,
      totalMinor: 0,
    });
  });
});

describe('the margin', () => {
  const { result } = loadQuotedVisit('single-split').visit.variants[0]!;

  test('is the subtotal less the cost of every line', () => {
    expect(calculateMargin(result)).toMatchObject({
      costMinor: 134_066,
      profitMinor: 29_231,
      milliPercent: 17_900,
      isBelowCost: false,
    });
  });

  test('is below cost when a discount exceeds the profit', () => {
    expect(
      calculateMargin({ ...result, totals: { ...result.totals, discountMinor: 30_000 } }).isBelowCost,
    ).toBe(true);
  });
});
