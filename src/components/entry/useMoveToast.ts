import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/types';
import { showToast } from '@/components/ui/show-toast';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLedgerName } from '@/hooks/useLedgerName';
import { useLedgers } from '@/hooks/useLedgers';

type ExpensePosition = Pick<Expense, 'ledgerId' | 'date'>;

/** An edit of `ledgerId` or `date` removes the row from the list behind the form. */
export function useMoveToast(original: ExpensePosition): (edited: ExpensePosition) => void {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const getLedgerName = useLedgerName();
  const ledgers = useLedgers();

  return ({ ledgerId, date }) => {
    const newLedger = ledgers.find(({ id }) => id === ledgerId && id !== original.ledgerId);
    const destination = [
      newLedger && getLedgerName(newLedger),
      date !== original.date && formatDate(date, 'fullShort'),
    ]
      .filter(Boolean)
      .join(', ');
    if (destination) showToast({ tone: 'success', message: t('expense.moved', { destination }) });
  };
}
