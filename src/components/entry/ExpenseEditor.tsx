import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Expense } from '@/api/types';
import { useExpenseActions } from '@/components/expenses/useExpenseActions';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCategories } from '@/hooks/useCategories';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ExpenseFields } from '@/stores/account';
import { createEntryFormStore } from '@/stores/entryFormStore';
import { createEditDraft } from '@/utils/entry-draft';
import { navigateBack } from '@/utils/navigation';

import { EntryForm } from './EntryForm';
import { useMoveToast } from './useMoveToast';

export interface ExpenseEditorProps {
  /** The row as it was when the form opened; a later change by another member does not reset it. */
  original: Expense;
}

export function ExpenseEditor({ original }: ExpenseEditorProps): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const { expenses } = useAccount();
  const { deleteWithUndo } = useExpenseActions();
  const showMoveToast = useMoveToast(original);
  const categories = useCategories(original.ledgerId);
  const [store] = useState(() =>
    createEntryFormStore(createEditDraft(original, categories), original.amount),
  );
  const [isClosing, setIsClosing] = useState(false);
  const guard = useDiscardGuard(useStore(store, (state) => state.hasUnsavedChanges()));

  function closeEditor(): void {
    setIsClosing(true);
    guard.release();
    navigateBack();
  }

  async function updateExpense(fields: ExpenseFields): Promise<void> {
    await expenses.updateExpense(original, fields);
    showMoveToast(fields);
    closeEditor();
  }

  const deletion = useAsyncAction(async () => {
    if (!isClosing && (await deleteWithUndo(original))) closeEditor();
  });

  return (
    <>
      <EntryForm
        store={store}
        original={original}
        headerAction={
          <IconButton
            icon={Trash}
            color="danger"
            label={t('deleteExpense')}
            onPress={deletion.run}
          />
        }
        submitLabel={t('common:actions.save')}
        onSave={updateExpense}
      />
      <DiscardSheet
        guard={guard}
        title={t('discard.editTitle')}
        message={t('discard.editMessage')}
      />
    </>
  );
}
