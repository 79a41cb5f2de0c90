import { useDeferredValue, useMemo } from 'react';

import type { Expense, Ledger } from '@/api/types';
import type { LoadStatus } from '@/sync/expense-queries';
import { createExpenseSearcher, type SearchFilters } from '@/utils/search';
import { summarizeSpending, type SpendingSummary } from '@/utils/spending-summary';

import { useCategories } from './useCategories';
import { useExpenses } from './useExpenses';
import { useMoneyFormatter } from './useMoneyFormatter';

export interface ExpenseSearch {
  status: LoadStatus;
  retry: () => void;
  isLedgerEmpty: boolean;
  /** Newest first. */
  results: Expense[];
  /** Changes with the query and filters that `results` belong to. */
  resultsKey: string;
  summary: SpendingSummary;
}

/** The results lag behind the input, so that typing stays responsive on a large ledger. */
export function useExpenseSearch(
  ledger: Ledger,
  query: string,
  filters: SearchFilters,
): ExpenseSearch {
  const { status, expenses, retry } = useExpenses(ledger.id, null);
  const categories = useCategories(ledger.id);
  const { separators } = useMoneyFormatter();
  const deferredQuery = useDeferredValue(query);
  const deferredFilters = useDeferredValue(filters);

  const searchExpenses = useMemo(
    () => createExpenseSearcher(categories, separators),
    [categories, separators],
  );
  const results = useMemo(
    () => searchExpenses(expenses, deferredQuery, deferredFilters),
    [searchExpenses, expenses, deferredQuery, deferredFilters],
  );
  const summary = useMemo(
    () => summarizeSpending(results, ledger.currency),
    [results, ledger.currency],
  );

  return {
    status,
    retry,
    isLedgerEmpty: expenses.length === 0,
    results,
    resultsKey: JSON.stringify([deferredQuery, deferredFilters]),
    summary,
  };
}
