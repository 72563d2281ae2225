import { formatCurrencyTotals } from './visitList';

describe('formatCurrencyTotals', () => {
  test('shows zero in the company currency when there are no totals', () => {
    expect(formatCurrencyTotals([], 'EUR')).toBe('€0');
  });

  test('names a foreign currency that shares the company currency’s symbol', () => {
    const totals = [
      { currency: 'AUD', totalMinor: 120_000 },
      { currency: 'NZD', totalMinor: 90_050 },
    ];
    expect(formatCurrencyTotals(totals, 'AUD')).toBe('$1,200 + $901\u00a0NZD');
  });

  test('names a currency without a symbol once', () => {
    expect(formatCurrencyTotals([{ currency: 'CHF', totalMinor: 50_000 }], 'GBP')).toBe('CHF\u00a0500');
  });
});
