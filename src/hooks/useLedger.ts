import type { Ledger } from '@/api/types';

import { useAccountState } from './useAccountState';

export function useLedger(ledgerId: string): Ledger | null {
  return useAccountState((_, view) => view.getLedger(ledgerId));
}
