import type {
  Budget,
  Category,
  DayCover,
  Expense,
  Ledger,
  Recurring,
  Settlement,
} from '@/api/types';

import type { AccountStore } from './account-state';
import { createExpenseView, type ExpenseView } from './expense-view';
import { createEmptyRecord, type LedgerRecord } from './ledger-record';
import { createListMemo, type ListMemo } from './list-memo';
import { getLedgerId, isExpenseMutation, isRuleMutation, type Mutation } from './mutations';
import {
  overlayBudgets,
  overlayCategories,
  overlayDayCovers,
  overlaySettlements,
  reassignDeletedCategories,
} from './overlay';
import { findLedgerRate } from './rate-cache';
import { listOccurrences, overlayRules, createOccurrenceExpense } from './rule-overlay';

const EMPTY_RECORD = createEmptyRecord();

/** The server's rows with the queue applied on top. A list keeps its identity until it changes. */
export interface AccountView extends ExpenseView {
  getLedger(ledgerId: string): Ledger | null;
  /** In `sortOrder`. */
  getCategories(ledgerId: string): Category[];
  getRules(ledgerId: string): Recurring[];
  getDayCovers(ledgerId: string): DayCover[];
  /** By ascending month. */
  getBudgets(ledgerId: string): Budget[];
  getSettlements(ledgerId: string): Settlement[];
}

export function createAccountView(store: AccountStore, userId: string): AccountView {
  const memoizeMutations = createListMemo<Mutation>();
  const memoizeOccurrences = createListMemo<Expense>();
  const memoizeRules = createListMemo<Recurring>();

  function getLedger(ledgerId: string): Ledger | null {
    return store.getState().ledgers.find(({ id }) => id === ledgerId) ?? null;
  }

  function getRecord(ledgerId: string): LedgerRecord {
    return store.getState().records[ledgerId] ?? EMPTY_RECORD;
  }

  /** Without those of expenses, so that saving one recomputes nothing here. */
  function getMutations(ledgerId: string): Mutation[] {
    const { queue } = store.getState();
    return memoizeMutations(ledgerId, [queue], () =>
      queue
        .filter(({ status }) => status !== 'failed')
        .map(({ mutation }) => mutation)
        .filter((mutation) => !isExpenseMutation(mutation) && getLedgerId(mutation) === ledgerId),
    );
  }

  function createRowsGetter<T>(
    selectRows: (record: LedgerRecord) => T[],
    overlayRows: (rows: T[], mutations: Mutation[]) => T[],
  ): (ledgerId: string) => T[] {
    const memoize: ListMemo<T> = createListMemo();
    return (ledgerId) => {
      const rows = selectRows(getRecord(ledgerId));
      const mutations = getMutations(ledgerId);
      return memoize(ledgerId, [rows, mutations], () => overlayRows(rows, mutations));
    };
  }

  const getCategories = createRowsGetter(({ categories }) => categories, overlayCategories);

  function getRules(ledgerId: string): Recurring[] {
    const { recurring } = getRecord(ledgerId);
    const mutations = getMutations(ledgerId);
    const categories = getCategories(ledgerId);
    return memoizeRules(ledgerId, [recurring, mutations, categories], () =>
      reassignDeletedCategories(
        overlayRules(recurring, mutations.filter(isRuleMutation)).rules,
        categories,
      ),
    );
  }

  function getOccurrences(ledgerId: string): Expense[] {
    const { today, rates } = store.getState();
    const { recurring } = getRecord(ledgerId);
    const mutations = getMutations(ledgerId);
    const ledger = getLedger(ledgerId);
    return memoizeOccurrences(ledgerId, [recurring, mutations, today, rates, ledger], () => {
      if (!ledger) return [];
      const { rules, occurrences } = overlayRules(recurring, mutations.filter(isRuleMutation));
      return [...occurrences, ...rules.flatMap((rule) => listOccurrences(rule, today))]
        .filter(({ rule }) => rule.authorId === userId)
        .map((occurrence) => {
          const quote = findLedgerRate({ rates, typedRates: {} }, ledger, occurrence.rule.currency);
          return createOccurrenceExpense(occurrence, quote?.rate ?? null, ledger.currency);
        });
    });
  }

  return {
    ...createExpenseView(store, { getCategories, getOccurrences }),
    getLedger,
    getCategories,
    getRules,
    getDayCovers: createRowsGetter(({ dayCovers }) => dayCovers, overlayDayCovers),
    getBudgets: createRowsGetter(({ budgets }) => budgets, overlayBudgets),
    getSettlements: createRowsGetter(({ settlements }) => settlements, overlaySettlements),
  };
}
