import type { Category } from '@/api/types';

import { useAccountState } from './useAccountState';

/** In `sortOrder`. */
export function useCategories(ledgerId: string): Category[] {
  return useAccountState((_, view) => view.getCategories(ledgerId));
}
