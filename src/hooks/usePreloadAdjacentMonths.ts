import { addMonthsToMonth, getMonthRange } from '@daytile/domain/dates';
import { useEffect } from 'react';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Keeps the read from competing with the first frames of the visible month. */
const PRELOAD_DELAY_MS = 600;

/** Reads the months on both sides of `month`, so a swipe shows them without a skeleton. */
export function usePreloadAdjacentMonths(ledgerId: string, month: string): void {
  const { expenses } = useAccount();
  const { crashReporter } = useServices();

  useEffect(() => {
    const range = {
      from: getMonthRange(addMonthsToMonth(month, -1)).from,
      to: getMonthRange(addMonthsToMonth(month, 1)).to,
    };
    const timerId = setTimeout(() => {
      expenses.loadExpenses(ledgerId, range).catch(crashReporter.reportError);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [expenses, crashReporter, ledgerId, month]);
}
