import type { Ledger } from '@/api/types';

import { useAccountState } from './useAccountState';

/** The selected ledger, or the personal one when the selected group is gone. */
export function useActiveLedger(): Ledger {
  const ledger = useAccountState(
    ({ ledgers, activeLedgerId }) => ledgers.find(({ id }) => id === activeLedgerId) ?? ledgers[0],
  );
  if (!ledger) throw new Error('useActiveLedger requires an account that has finished onboarding');
  return ledger;
}
