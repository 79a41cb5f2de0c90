import type { CurrencyCode } from '@daytile/domain/currencies';
import { ruleNameSchema } from '@daytile/domain/fields';
import { findAmountError, roundAmount } from '@daytile/domain/money';
import type { Schedule } from '@daytile/domain/recurrence';

import type { RuleFields } from '@/sync/mutations';

const SHORTEST_MONTH_DAY_COUNT = 28;

export interface RuleFormValues extends Omit<RuleFields, 'amount' | 'categoryId'> {
  amount: string | null;
  categoryId: string | null;
}

export function createRuleFormValues(
  currency: CurrencyCode,
  payerId: string,
  today: string,
): RuleFormValues {
  return {
    name: '',
    amount: null,
    currency,
    categoryId: null,
    interval: 'monthly',
    startDate: today,
    endDate: null,
    isFixed: true,
    payerId,
  };
}

export function pickRuleFields(rule: RuleFields): RuleFields {
  const { name, amount, currency, categoryId, interval, startDate, endDate, isFixed, payerId } =
    rule;
  return { name, amount, currency, categoryId, interval, startDate, endDate, isFixed, payerId };
}

/** `values` must have passed the form's validation. */
export function parseRuleFields({
  amount,
  categoryId,
  name,
  ...fields
}: RuleFormValues): RuleFields {
  if (amount === null || categoryId === null) {
    throw new Error(`amount ${amount} and categoryId ${categoryId} must not be null`);
  }
  return { ...fields, amount, categoryId, name: ruleNameSchema.parse(name) };
}

/** `amount` rounded to the decimals of `currency`, or null when nothing valid remains. */
export function adaptAmountToCurrency(
  amount: string | null,
  currency: CurrencyCode,
): string | null {
  const roundedAmount = amount && roundAmount(amount, currency);
  return roundedAmount && findAmountError(roundedAmount, currency) === null ? roundedAmount : null;
}

export function isEndDateValid({
  startDate,
  endDate,
}: Pick<Schedule, 'startDate' | 'endDate'>): boolean {
  return endDate === null || endDate >= startDate;
}

/** Whether some months lack the rule's day, so that it falls on their last day. */
export function canFallOnMonthEnd({
  interval,
  startDate,
}: Pick<Schedule, 'interval' | 'startDate'>): boolean {
  return interval === 'monthly' && Number(startDate.slice(-2)) > SHORTEST_MONTH_DAY_COUNT;
}
