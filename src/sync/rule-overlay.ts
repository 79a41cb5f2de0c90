import type { CurrencyCode } from '@daytile/domain/currencies';
import { parseLocalDate } from '@daytile/domain/dates';
import { convertAmount } from '@daytile/domain/money';
import {
  getLastGeneratedDateAfterChange,
  getOccurrenceFields,
  listDueDates,
} from '@daytile/domain/recurrence';

import type { Expense, Recurring } from '@/api/types';

import type { RuleChanges, RuleMutation } from './mutations';

/** A due date that the server has not stored yet, with the rule as it was on that date. */
export interface Occurrence {
  rule: Recurring;
  date: string;
}

function applyRuleChanges(rule: Recurring, changes: RuleChanges, effectiveDate: string): Recurring {
  const changedRule = { ...rule, ...changes };
  return {
    ...changedRule,
    lastGeneratedDate: getLastGeneratedDateAfterChange(rule, changedRule, effectiveDate),
  };
}

export function listOccurrences(rule: Recurring, throughDate: string): Occurrence[] {
  return listDueDates(rule, throughDate).map((date) => ({ rule, date }));
}

/** The rules after `mutations`, and the occurrences that the server generates on applying them. */
export function overlayRules(
  serverRules: Recurring[],
  mutations: RuleMutation[],
): { rules: Recurring[]; occurrences: Occurrence[] } {
  const rulesById = new Map(serverRules.map((rule) => [rule.id, rule]));
  const occurrences: Occurrence[] = [];

  for (const mutation of mutations) {
    const rule = rulesById.get(mutation.row.id);
    if (mutation.type === 'rule.create') {
      rulesById.set(mutation.row.id, rule ?? mutation.row);
    } else if (rule) {
      const dueOccurrences = listOccurrences(rule, mutation.effectiveDate);
      occurrences.push(...dueOccurrences);
      const generatedRule = {
        ...rule,
        lastGeneratedDate: dueOccurrences.at(-1)?.date ?? rule.lastGeneratedDate,
      };
      const changes = mutation.type === 'rule.update' ? mutation.changes : {};
      rulesById.set(rule.id, applyRuleChanges(generatedRule, changes, mutation.effectiveDate));
      if (mutation.type === 'rule.delete') rulesById.delete(rule.id);
    }
  }
  return { rules: [...rulesById.values()], occurrences };
}

export function createOccurrenceExpense(
  { rule, date }: Occurrence,
  fxRate: string | null,
  ledgerCurrency: CurrencyCode,
): Expense {
  const createdAt = parseLocalDate(date).toISOString();
  return {
    ...getOccurrenceFields(rule, date),
    fxRate,
    amountInLedgerCurrency: fxRate && convertAmount(rule.amount, fxRate, ledgerCurrency),
    media: null,
    lat: null,
    lng: null,
    placeLabel: null,
    createdAt,
    updatedAt: createdAt,
  };
}
