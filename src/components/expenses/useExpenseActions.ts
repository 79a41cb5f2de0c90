import { useTranslation } from 'react-i18next';
import type { Expense } from '@/api/types';
import { showToast } from '@/components/ui/show-toast';
import { UNDO_WINDOW_MS } from '@/sync/mutation-queue';
import { useAccount } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';

/** Each action reports its outcome in a toast and never rejects. */
interface ExpenseActions {
  /** Resolves to whether the expense was deleted. */
  deleteWithUndo: (expense: Expense) => Promise<boolean>;
  setDayCover: (expense: Expense) => Promise<void>;
}

export function useExpenseActions(): ExpenseActions {
  const { t } = useTranslation();
  const { expenses } = useAccount();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  async function deleteWithUndo(expense: Expense): Promise<boolean> {
    try {
      const deletion = await expenses.deleteExpense(expense);
      const undoDeletion = async (): Promise<void> => {
        if (!(await deletion.undo())) showToast({ message: t('expense.undoExpired') });
      };
      haptics.play('impact');
      showToast({
        message: t('expense.deleted'),
        durationMs: UNDO_WINDOW_MS,
        action: { label: t('actions.undo'), onPress: () => void undoDeletion().catch(showError) },
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  async function setDayCover(expense: Expense): Promise<void> {
    try {
      await expenses.setDayCover(expense);
      haptics.play('success');
      showToast({ tone: 'success', message: t('expense.coverChanged') });
    } catch (error) {
      showError(error);
    }
  }

  return { deleteWithUndo, setDayCover };
}
