import type { Recurring } from '@/api/types';

import { useAccountState } from './useAccountState';

export function useRules(ledgerId: string): Recurring[] {
  return useAccountState((_, view) => view.getRules(ledgerId));
}
