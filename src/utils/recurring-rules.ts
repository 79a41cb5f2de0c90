import type { CurrencyCode } from '@daytile/domain/currencies';
import { convertAmount, fromMinorUnits, toMinorUnits } from '@daytile/domain/money';
import { getNextDueDate, type RecurrenceInterval, type Schedule } from '@daytile/domain/recurrence';

import { divideRounded } from './minor-units';

const OCCURRENCES_PER_YEAR: Record<RecurrenceInterval, bigint> = {
  weekly: 52n,
  monthly: 12n,
  yearly: 1n,
};

export const RULE_STATUSES = ['active', 'paused', 'ended'] as const;
export type RuleStatus = (typeof RULE_STATUSES)[number];

export interface ScheduledRule<T> {
  rule: T;
  status: RuleStatus;
  nextDueDate: string | null;
}

export interface MonthlyRuleTotal {
  amount: string;
  /** Rules left out of `amount` because their currency has no rate. */
  pendingCount: number;
}

export function getRuleStatus(rule: Schedule, today: string): RuleStatus {
  if (getNextDueDate({ ...rule, paused: false }, today) === null) return 'ended';
  return rule.paused ? 'paused' : 'active';
}

/** Ordered by next due date, then by name. */
export function listScheduledRules<T extends Schedule & { name: string }>(
  rules: readonly T[],
  today: string,
): ScheduledRule<T>[] {
  return rules
    .map((rule) => ({
      rule,
      status: getRuleStatus(rule, today),
      nextDueDate: getNextDueDate(rule, today),
    }))
    .sort(
      (left, right) =>
        (left.nextDueDate ?? '').localeCompare(right.nextDueDate ?? '') ||
        left.rule.name.localeCompare(right.rule.name),
    );
}

/** A twelfth of what `rules` cost in a year; `findRate` gives the rate to `ledgerCurrency`. */
export function getMonthlyRuleTotal(
  rules: readonly { amount: string; currency: CurrencyCode; interval: RecurrenceInterval }[],
  ledgerCurrency: CurrencyCode,
  findRate: (currency: CurrencyCode) => string | null,
): MonthlyRuleTotal {
  let yearlyTotal = 0n;
  let pendingCount = 0;
  for (const { amount, currency, interval } of rules) {
    const rate = currency === ledgerCurrency ? '1' : findRate(currency);
    if (rate === null) {
      pendingCount += 1;
      continue;
    }
    const convertedAmount = convertAmount(amount, rate, ledgerCurrency);
    yearlyTotal += toMinorUnits(convertedAmount, ledgerCurrency) * OCCURRENCES_PER_YEAR[interval];
  }
  return { amount: fromMinorUnits(divideRounded(yearlyTotal, 12n), ledgerCurrency), pendingCount };
}
