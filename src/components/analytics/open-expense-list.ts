import { router } from 'expo-router';

import { serializeExpenseQuery, type ExpenseQuery } from '@/utils/expense-filter';

export function openExpenseList(query: ExpenseQuery): void {
  router.push({ pathname: '/analytics-expenses', params: serializeExpenseQuery(query) });
}
