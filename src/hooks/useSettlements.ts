import type { Settlement } from '@/api/types';

import { useAccountState } from './useAccountState';

export function useSettlements(ledgerId: string): Settlement[] {
  return useAccountState((_, view) => view.getSettlements(ledgerId));
}
