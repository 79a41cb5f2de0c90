import { useEffect, useState } from 'react';
import { useAccount } from './useAccount';
import { useLedgers } from './useLedgers';
import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useSyncStatus } from './useSyncStatus';
import { useToday } from './useToday';

/** Whether the user has entered an expense of today in any ledger; a generated one does not count. */
export function useHasEntryToday(): boolean {
  const { expenses } = useAccount();
  const { crashReporter } = useServices();
  const userId = useProfile().id;
  const ledgers = useLedgers();
  const today = useToday();
  const { unsyncedCount, lastSyncedAt } = useSyncStatus();
  const [hasEntry, setHasEntry] = useState(false);

  // `unsyncedCount` changes with each local write and `lastSyncedAt` with each pull.
  useEffect(() => {
    Promise.all(ledgers.map(({ id }) => expenses.loadExpenses(id, { from: today, to: today })))
      .then((rows) =>
        rows.flat().some((row) => row.authorId === userId && row.recurringId === null),
      )
      .then(setHasEntry, crashReporter.reportError);
  }, [expenses, crashReporter, userId, ledgers, today, unsyncedCount, lastSyncedAt]);

  return hasEntry;
}
