import { ledgerNameSchema } from '@daytile/domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useAccount } from '@/hooks/useAccount';
import { useMemberName } from '@/hooks/useMemberName';
import { listActiveMembers } from '@/utils/members';
import { DeleteGroupSheet } from './DeleteGroupSheet';

export type GroupSheet =
  | { type: 'rename' | 'leave' | 'delete' | 'choose-owner' }
  | { type: 'member' | 'transfer' | 'remove'; userId: string };

export interface GroupSheetsProps {
  group: Ledger;
  sheet: GroupSheet;
  onChange: (sheet: GroupSheet | null) => void;
}

export function GroupSheets({ group, sheet, onChange }: GroupSheetsProps): ReactElement {
  const { t } = useTranslation('groups');
  const { ledgers } = useAccount();
  const getMemberName = useMemberName();
  const sheetProps = { isOpen: true, onClose: () => onChange(null) };
  const name = 'userId' in sheet ? getMemberName(group, sheet.userId) : group.name;

  function renderConfirmation(
    key: 'leave' | 'transfer' | 'remove',
    action: () => Promise<void>,
  ): ReactElement {
    return (
      <ConfirmActionSheet
        {...sheetProps}
        title={t(`${key}.title`, { name })}
        message={t(`${key}.message`, { name })}
        confirmLabel={t(`${key}.confirm`)}
        isDestructive={key !== 'transfer'}
        action={action}
      />
    );
  }

  switch (sheet.type) {
    case 'rename':
      return (
        <NameSheet
          {...sheetProps}
          title={t('rename')}
          label={t('name')}
          name={name}
          schema={ledgerNameSchema}
          onSave={(changedName) => ledgers.renameGroup(group.id, changedName)}
        />
      );
    case 'leave':
      return renderConfirmation('leave', () => ledgers.leaveGroup(group.id));
    case 'transfer':
      return renderConfirmation('transfer', () =>
        ledgers.transferOwnership(group.id, sheet.userId),
      );
    case 'remove':
      return renderConfirmation('remove', () => ledgers.removeMember(group.id, sheet.userId));
    case 'delete':
      return (
        <DeleteGroupSheet
          group={group}
          onClose={sheetProps.onClose}
          onTransferInstead={() => onChange({ type: 'choose-owner' })}
        />
      );
    case 'member':
      return (
        <OptionSheet<'transfer' | 'remove'>
          {...sheetProps}
          title={name}
          options={[
            { value: 'transfer', label: t('transfer.action') },
            { value: 'remove', label: t('remove.action'), isDestructive: true },
          ]}
          onSelect={(type) => onChange({ type, userId: sheet.userId })}
        />
      );
    case 'choose-owner':
      return (
        <OptionSheet
          {...sheetProps}
          title={t('transfer.choose')}
          options={listActiveMembers(group)
            .filter(({ userId }) => userId !== group.ownerId)
            .map(({ userId, displayName }) => ({
              value: userId,
              label: getMemberName(group, userId),
              leading: <Avatar ledger={group} userId={userId} name={displayName} />,
            }))}
          onSelect={(userId) => onChange({ type: 'transfer', userId })}
        />
      );
  }
}
