import { addMonthsToMonth, getMonthRange } from '@daytile/domain/dates';
import { startTransition, useEffect, useState } from 'react';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Keeps the work from competing with the slide of the visible month. */
const PRELOAD_DELAY_MS = 300;

/** `month`, then the hidden months: once their expenses have loaded, the two adjacent ones. */
export function usePreloadedMonths(ledgerId: string, month: string): string[] {
  const { expenses } = useAccount();
  const { crashReporter } = useServices();
  const [preloadedMonths, setPreloadedMonths] = useState([month]);

  useEffect(() => {
    const previousMonth = addMonthsToMonth(month, -1);
    const nextMonth = addMonthsToMonth(month, 1);

    async function preloadMonths(): Promise<void> {
      const range = { from: getMonthRange(previousMonth).from, to: getMonthRange(nextMonth).to };
      await expenses.loadExpenses(ledgerId, range);
      startTransition(() => setPreloadedMonths([previousMonth, month, nextMonth]));
    }

    const timerId = setTimeout(
      () => preloadMonths().catch(crashReporter.reportError),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [expenses, crashReporter, ledgerId, month]);

  return [...new Set([month, ...preloadedMonths])];
}
