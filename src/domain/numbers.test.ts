import fc from 'fast-check';

import { applyPercent, parseDecimal, scaleRounded } from './numbers';

describe('scaleRounded', () => {
  it.each([
    [1003, 1500, 1505],
    [-1003, 1500, -1505],
    [1003, -1500, -1505],
    [-1, 400, 0],
  ])('rounds %d × %d ÷ 1000 half away from zero to %d', (value, numerator, expected) => {
    expect(scaleRounded(value, numerator, 1000)).toBe(expected);
  });

  it('equals exact integer arithmetic when the product exceeds 2^53', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1e11, max: 1e13 }),
        fc.integer({ min: 0, max: 1e6 }),
        (value, milliPercent) => {
          const expected = (BigInt(value) * BigInt(milliPercent) + 50_000n) / 100_000n;
          expect(applyPercent(value, milliPercent)).toBe(Number(expected));
        },
      ),
      { seed: 1 },
    );
  });
});

describe('parseDecimal', () => {
  it.each([
    ['2.4', 2400],
    ['2,4', 2400],
    [' 12 ', 12_000],
    ['6.', 6000],
    ['.5', 500],
    ['-1.005', -1005],
  ])('reads "%s" as %d thousandths', (text, expected) => expect(parseDecimal(text, 3)).toBe(expected));

  it.each(['', '.', '1.2.3', '1,299.00', '12abc', '1e3', '0.0001'])('rejects "%s"', (text) => {
    expect(parseDecimal(text, 3)).toBeNull();
  });
});
