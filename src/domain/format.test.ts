import { formatCount, formatKilowatts, formatMoney, formatPercent, formatWholeMoney } from './format';

it.each([
  [129_900, 'GBP', '£1,299.00'],
  [5, 'EUR', '€0.05'],
  [-1505, 'USD', '−$15.05'],
  [123_456_789_012, 'CHF', 'CHF\u00a01,234,567,890.12'],
])('formats %d minor units of %s as %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

it('rounds a summary amount to whole units', () => {
  expect(formatWholeMoney(2_830_950, 'GBP')).toBe('£28,310');
});

it.each([
  [2000, '2.0 kW'],
  [3015, '3.02 kW'],
  [12_500, '12.5 kW'],
])('formats %d W as %s', (powerW, expected) => {
  expect(formatKilowatts(powerW)).toBe(expected);
});

it('keeps every decimal of a tax rate', () => {
  expect(formatPercent(9975)).toBe('9.975%');
});

it.each([
  [1, '1 item'],
  [50_000, '50,000 items'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});
