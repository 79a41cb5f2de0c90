import { router } from 'expo-router';
import { useCallback } from 'react';
import type { Expense } from '@/api/types';
import { useAccount } from './useAccount';

/** Returns to Home on the ledger and month of a new expense, which grows into its cell. */
export function useShowSavedExpense(): (
  expense: Pick<Expense, 'id' | 'ledgerId' | 'date'>,
) => void {
  const { ledgers } = useAccount();

  return useCallback(
    ({ id, ledgerId, date }) => {
      ledgers.setActiveLedger(ledgerId);
      router.dismissTo({ pathname: '/', params: { savedId: id, savedDate: date } });
    },
    [ledgers],
  );
}
