import type { Category, Expense } from '@/api/types';
import { useCategories } from './useCategories';

export function useExpenseCategory({
  ledgerId,
  categoryId,
}: Pick<Expense, 'ledgerId' | 'categoryId'>): Category | undefined {
  return useCategories(ledgerId).find(({ id }) => id === categoryId);
}
