import { getSavingPercent } from './plans';
import type { Plan, PlanId } from './types';

function createPlan(id: PlanId, priceMinor: number): Plan {
  return { id, priceMinor, localizedPrice: '', currency: 'GBP' };
}

const monthlyPlan = createPlan('monthly', 1999);

test('the annual plan saves on twelve monthly payments', () => {
  expect(getSavingPercent(createPlan('annual', 19900), [monthlyPlan])).toBe(17);
});

test('an annual plan that costs more claims no saving', () => {
  expect(getSavingPercent(createPlan('annual', 25000), [monthlyPlan])).toBeNull();
});

test('the monthly plan claims no saving', () => {
  expect(getSavingPercent(monthlyPlan, [monthlyPlan])).toBeNull();
});
