import type { Budget } from '@/api/types';

import { useAccountState } from './useAccountState';

/** By ascending month. */
export function useBudgets(ledgerId: string): Budget[] {
  return useAccountState((_, view) => view.getBudgets(ledgerId));
}
