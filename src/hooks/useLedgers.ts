import type { Ledger } from '@/api/types';

import { useAccountState } from './useAccountState';

/** The personal ledger, then the groups from the oldest. */
export function useLedgers(): Ledger[] {
  return useAccountState(({ ledgers }) => ledgers);
}
