import { canModifyRow } from '@daytile/domain/permissions';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useExpense } from '@/hooks/useExpense';
import { useLedger } from '@/hooks/useLedger';
import { useProfile } from '@/hooks/useProfile';
import { navigateBack } from '@/utils/navigation';

import { ExpenseEditor } from './ExpenseEditor';
import { ReadOnlyExpense } from './ReadOnlyExpense';

export function ExpenseScreen(): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, expense } = useExpense(id);
  const profile = useProfile();
  const ledger = useLedger(expense?.ledgerId ?? '');
  // Once open, the editor stays mounted even if the row changes or disappears, so no input is lost.
  const [original, setOriginal] = useState<Expense | null>(null);
  const isEditable =
    expense !== null && ledger !== null && canModifyRow(profile.id, expense, ledger);
  if (original === null && isEditable) setOriginal(expense);

  if (original) return <ExpenseEditor original={original} />;
  if (expense && ledger) return <ReadOnlyExpense expense={expense} ledger={ledger} />;
  return (
    <Screen header={<ScreenHeader title={t('readOnly.title')} />}>
      {status === 'loading' ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          illustration="search"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('common:actions.close'), onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
