import { useTranslation } from 'react-i18next';
import type { Expense, Ledger } from '@/api/types';
import { useCategoryName } from './useCategoryName';
import { useExpenseCategory } from './useExpenseCategory';
import { useLedger } from './useLedger';
import { useMemberName } from './useMemberName';
import { useMoneyFormatter } from './useMoneyFormatter';

interface ExpenseLabels {
  categoryName: string;
  /** The note, else the place. */
  description: string | null;
  /** The author, and the payer if that is another member. Null outside a group. */
  attribution: string | null;
  /** `description` and `attribution`, where present. */
  details: string[];
  /** In the ledger's currency, unless the rate is pending. */
  amount: string;
  /** The amount as it was paid, when `amount` is its conversion. */
  originalAmount: string | null;
}

export function useExpenseLabels(expense: Expense): ExpenseLabels {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const getCategoryName = useCategoryName();
  const getMemberName = useMemberName();
  const category = useExpenseCategory(expense);
  const ledger = useLedger(expense.ledgerId);

  function formatAttribution(group: Ledger): string {
    const author = getMemberName(group, expense.authorId);
    if (expense.payerId === expense.authorId) return author;
    return t('expense.authorAndPayer', { author, payer: getMemberName(group, expense.payerId) });
  }

  const paidAmount = formatMoney(expense.amount, expense.currency);
  const convertedAmount =
    ledger && ledger.currency !== expense.currency && expense.amountInLedgerCurrency !== null
      ? formatMoney(expense.amountInLedgerCurrency, ledger.currency)
      : null;
  const description = expense.note || expense.placeLabel || (expense.isFixed ? t('fixed') : null);
  const attribution = ledger?.kind === 'group' ? formatAttribution(ledger) : null;

  return {
    categoryName: getCategoryName(category),
    description,
    attribution,
    details: [description, attribution].filter((detail) => detail !== null),
    amount: convertedAmount ?? paidAmount,
    originalAmount: convertedAmount === null ? null : paidAmount,
  };
}
