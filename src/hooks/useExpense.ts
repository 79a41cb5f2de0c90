import { useEffect, useState } from 'react';

import type { Expense } from '@/api/types';
import type { LoadStatus } from '@/sync/expense-queries';

import { useAccount } from './useAccount';
import { useAccountState } from './useAccountState';

/** `ready` with a null `expense` means that it was deleted or is in no ledger of this account. */
export function useExpense(id: string): { status: LoadStatus; expense: Expense | null } {
  const { context, engine } = useAccount();
  const expense = useAccountState((_, view) => view.findExpense(id));
  const records = useAccountState((state) => state.records);
  const [searchedId, setSearchedId] = useState<string | null>(null);
  const isMissing = expense === null;

  // A pull changes `records`, and can bring the expense into a month that is not loaded.
  useEffect(() => {
    if (!isMissing) return;
    void context.expenseCache
      .loadMonthOfExpense(id)
      .catch(engine.handleBackgroundError)
      .then(() => setSearchedId(id));
  }, [context, engine, id, isMissing, records]);

  return { status: isMissing && searchedId !== id ? 'loading' : 'ready', expense };
}
