import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useMemberName } from '@/hooks/useMemberName';
import { useProfile } from '@/hooks/useProfile';
import { listActiveMembers } from '@/utils/members';

export interface PayerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  ledger: Ledger;
  /** A user id. */
  value: string;
  onSelect: (payerId: string) => void;
}

export function PayerSheet({ ledger, ...sheetProps }: PayerSheetProps): ReactElement {
  const { t } = useTranslation('entry');
  const profile = useProfile();
  const getMemberName = useMemberName();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('payer.title')}
      options={listActiveMembers(ledger).map(({ userId, displayName }) => ({
        value: userId,
        label: getMemberName(ledger, userId),
        description: userId === profile.id ? t('payer.you') : undefined,
        leading: <Avatar ledger={ledger} userId={userId} name={displayName} />,
      }))}
    />
  );
}
