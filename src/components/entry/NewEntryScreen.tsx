import { dateSchema } from '@daytile/domain/fields';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNewEntry } from '@/hooks/useNewEntry';
import { useShowSavedExpense } from '@/hooks/useShowSavedExpense';
import type { ExpenseFields } from '@/stores/account';

import { EntryForm } from './EntryForm';

export function NewEntryScreen(): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const params = useLocalSearchParams<{ date?: string }>();
  const { expenses } = useAccount();
  const showSavedExpense = useShowSavedExpense();
  const { expenseId, store } = useNewEntry(() => ({
    date: dateSchema.safeParse(params.date).data,
  }));
  const hasMedia = useStore(store, ({ draft }) => draft.media !== null);
  const guard = useDiscardGuard(useStore(store, (state) => state.hasUnsavedChanges()));
  const { release: releaseGuard } = guard;

  const createExpense = useCallback(
    async (fields: ExpenseFields) => {
      const expense = await expenses.createExpense(expenseId, fields);
      releaseGuard();
      showSavedExpense(expense);
    },
    [expenses, expenseId, releaseGuard, showSavedExpense],
  );

  return (
    <>
      <EntryForm
        store={store}
        original={null}
        submitLabel={t('common:actions.save')}
        onSave={createExpense}
      />
      <DiscardSheet
        guard={guard}
        title={t('discard.newTitle')}
        message={hasMedia ? t('discard.mediaMessage') : t('discard.newMessage')}
      />
    </>
  );
}
