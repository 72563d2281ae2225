import { scaleRounded } from '../numbers';
import type { Plan, PlanId } from './types';

export const planLabels: Record<PlanId, { name: string; period: string }> = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

/** The whole percent that the annual `plan` saves on twelve monthly payments, else `null`. */
export function getSavingPercent(plan: Plan, plans: readonly Plan[]): number | null {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  if (plan.id !== 'annual' || !monthlyPlan) return null;
  const monthlyTotalMinor = 12 * monthlyPlan.priceMinor;
  const savingPercent = scaleRounded(monthlyTotalMinor - plan.priceMinor, 100, monthlyTotalMinor);
  return savingPercent > 0 ? savingPercent : null;
}
