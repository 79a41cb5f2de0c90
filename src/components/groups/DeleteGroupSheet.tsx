import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { useAccount } from '@/hooks/useAccount';
import { useExpenses } from '@/hooks/useExpenses';
import { useMemberName } from '@/hooks/useMemberName';
import { listActiveMembers } from '@/utils/members';

export interface DeleteGroupSheetProps {
  group: Ledger;
  onClose: () => void;
  onTransferInstead: () => void;
}

/** Mount it only while open: it loads the whole history to count it. */
export function DeleteGroupSheet({
  group,
  onClose,
  onTransferInstead,
}: DeleteGroupSheetProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { ledgers } = useAccount();
  const getMemberName = useMemberName();
  const { status, expenses } = useExpenses(group.id, null);
  const members = listActiveMembers(group);

  return (
    <ConfirmActionSheet
      isOpen
      onClose={onClose}
      title={t('delete.title', { name: group.name })}
      message={t('delete.message', {
        expenses:
          status === 'ready'
            ? t('common:expenseCount', { count: expenses.length })
            : t('delete.allExpenses'),
        names: members.map(({ userId }) => getMemberName(group, userId)).join(', '),
      })}
      confirmLabel={t('delete.confirm')}
      action={() => ledgers.deleteGroup(group.id)}
    >
      {members.length > 1 && (
        <Button
          label={t('delete.transferInstead')}
          icon={Crown}
          variant="secondary"
          onPress={onTransferInstead}
        />
      )}
    </ConfirmActionSheet>
  );
}
