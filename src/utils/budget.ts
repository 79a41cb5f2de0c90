import { getMonthOfDate, getMonthRange } from '@daytile/domain/dates';

import { getFillRatio } from './minor-units';
import { countDaysInRange } from './periods';

/** Amounts are in minor units and never negative. */
export interface BudgetUsage {
  remaining: bigint;
  overspent: bigint;
  fillRatio: number;
}

/** A budget applies from its `month` until a later one replaces it. */
export function findBudgetForMonth<T extends { month: string }>(
  budgets: readonly T[],
  month: string,
): T | undefined {
  return budgets
    .filter((budget) => budget.month <= month)
    .sort((left, right) => right.month.localeCompare(left.month))[0];
}

export function getBudgetUsage(limit: bigint, spent: bigint): BudgetUsage {
  return {
    remaining: spent < limit ? limit - spent : 0n,
    overspent: spent > limit ? spent - limit : 0n,
    fillRatio: getFillRatio(spent, limit),
  };
}

/** `remaining` over the days left, today included, rounded down; null once `month` has ended. */
export function getDailyAllowance(remaining: bigint, month: string, today: string): bigint | null {
  if (month < getMonthOfDate(today)) return null;
  const { from, to } = getMonthRange(month);
  return remaining / BigInt(countDaysInRange({ from: today > from ? today : from, to }));
}
