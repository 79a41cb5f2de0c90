import type { DayCover } from '@/api/types';

import { useAccountState } from './useAccountState';

/** A cover applies only while its expense is in this ledger on its date. */
export function useDayCovers(ledgerId: string): DayCover[] {
  return useAccountState((_, view) => view.getDayCovers(ledgerId));
}
