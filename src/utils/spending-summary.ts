import type { CurrencyCode } from '@daytile/domain/currencies';
import type { DateRange } from '@daytile/domain/dates';
import { toMinorUnits } from '@daytile/domain/money';

import { addToTotal, compareDescending, sumMinorUnits } from './minor-units';
import { allocatePercentages } from './percentages';
import { isDateInRange } from './periods';

export interface SummableExpense {
  date: string;
  categoryId: string;
  isFixed: boolean;
  amountInLedgerCurrency: string | null;
}

/** Totals are in minor units of the ledger's currency and omit expenses with a pending rate. */
export interface SpendingSummary {
  total: bigint;
  fixedTotal: bigint;
  totalsByDate: ReadonlyMap<string, bigint>;
  totalsByCategoryId: ReadonlyMap<string, bigint>;
  pendingCount: number;
}

export interface CategoryShare {
  categoryId: string;
  total: bigint;
  percent: number;
}

export function summarizeSpending(
  expenses: readonly SummableExpense[],
  currency: CurrencyCode,
): SpendingSummary {
  const totalsByDate = new Map<string, bigint>();
  const totalsByCategoryId = new Map<string, bigint>();
  let fixedTotal = 0n;
  let pendingCount = 0;

  for (const { date, categoryId, isFixed, amountInLedgerCurrency } of expenses) {
    if (amountInLedgerCurrency === null) {
      pendingCount += 1;
      continue;
    }
    const amount = toMinorUnits(amountInLedgerCurrency, currency);
    addToTotal(totalsByDate, date, amount);
    addToTotal(totalsByCategoryId, categoryId, amount);
    if (isFixed) fixedTotal += amount;
  }

  const total = sumMinorUnits([...totalsByCategoryId.values()]);
  return { total, fixedTotal, totalsByDate, totalsByCategoryId, pendingCount };
}

export function getTotalInRange({ totalsByDate }: SpendingSummary, range: DateRange): bigint {
  let total = 0n;
  totalsByDate.forEach((dayTotal, date) => {
    if (isDateInRange(date, range)) total += dayTotal;
  });
  return total;
}

/** Largest first. */
export function listCategoryShares({ totalsByCategoryId }: SpendingSummary): CategoryShare[] {
  const entries = [...totalsByCategoryId].sort(
    ([leftId, left], [rightId, right]) =>
      compareDescending(left, right) || leftId.localeCompare(rightId),
  );
  const percentages = allocatePercentages(entries.map(([, total]) => total));
  return entries.map(([categoryId, total], index) => ({
    categoryId,
    total,
    percent: percentages[index] ?? 0,
  }));
}
