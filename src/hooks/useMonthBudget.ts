import type { Budget } from '@/api/types';
import { resolveBudget } from '@/utils/budget';

import { useBudgets } from './useBudgets';
import { useCategories } from './useCategories';

export function useMonthBudget(ledgerId: string, month: string): Budget {
  return resolveBudget(useBudgets(ledgerId), useCategories(ledgerId), { ledgerId, month });
}
