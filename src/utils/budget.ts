import type { CurrencyCode } from '@daytile/domain/currencies';
import { getMonthOfDate, getMonthRange } from '@daytile/domain/dates';
import { toMinorUnits } from '@daytile/domain/money';

import type { Budget } from '@/api/types';

import { getFillRatio, sumMinorUnits } from './minor-units';
import { countDaysInRange } from './periods';

/** Amounts are in minor units and never negative. */
export interface BudgetUsage {
  limit: bigint;
  spent: bigint;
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
    limit,
    spent,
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

export function findCategoryAmount(budget: Budget, categoryId: string): string | null {
  return budget.categoryAmounts.find((entry) => entry.categoryId === categoryId)?.amount ?? null;
}

/** A null `amount` removes the category's budget. */
export function setCategoryAmount(
  budget: Budget,
  categoryId: string,
  amount: string | null,
): Budget {
  const otherAmounts = budget.categoryAmounts.filter((entry) => entry.categoryId !== categoryId);
  return {
    ...budget,
    categoryAmounts: amount === null ? otherAmounts : [...otherAmounts, { categoryId, amount }],
  };
}

/** The amounts in force in `month`, as a row of that month, without categories deleted since. */
export function resolveBudget(
  budgets: readonly Budget[],
  categories: readonly { id: string }[],
  { ledgerId, month }: Pick<Budget, 'ledgerId' | 'month'>,
): Budget {
  const { amount = null, categoryAmounts = [] } = findBudgetForMonth(budgets, month) ?? {};
  return {
    ledgerId,
    month,
    amount,
    categoryAmounts: categoryAmounts.filter(({ categoryId }) =>
      categories.some(({ id }) => id === categoryId),
    ),
  };
}

/** In minor units, by how much the category amounts exceed the monthly amount. */
export function getOverallocatedAmount(
  { amount, categoryAmounts }: Budget,
  currency: CurrencyCode,
): bigint {
  if (amount === null) return 0n;
  const allocated = sumMinorUnits(
    categoryAmounts.map((entry) => toMinorUnits(entry.amount, currency)),
  );
  return getBudgetUsage(toMinorUnits(amount, currency), allocated).overspent;
}
