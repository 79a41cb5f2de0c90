import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { parseExpenseQuery, type ExpenseQueryParams } from '@/utils/expense-filter';

import { FilteredExpenses } from './FilteredExpenses';

export function AnalyticsExpensesScreen(): ReactElement {
  const query = parseExpenseQuery(useLocalSearchParams<ExpenseQueryParams>());
  return query ? <FilteredExpenses query={query} /> : <NotFoundScreen />;
}
