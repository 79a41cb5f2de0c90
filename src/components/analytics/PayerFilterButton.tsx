import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useMemberName } from '@/hooks/useMemberName';
import { listLatestMemberships } from '@/utils/members';

const AVATAR_SIZE = 36;

export interface PayerFilterButtonProps {
  ledger: Ledger;
  /** Null for everyone. */
  payerId: string | null;
  onChange: (payerId: string | null) => void;
}

/** Departed members are offered too, because their expenses stay in the group. */
export function PayerFilterButton({
  ledger,
  payerId,
  onChange,
}: PayerFilterButtonProps): ReactElement {
  const { t } = useTranslation('analytics');
  const getMemberName = useMemberName();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Users}
        label={t('payer.filter')}
        variant={payerId === null ? 'card' : 'accent'}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('payer.filter')}
        value={payerId}
        onSelect={onChange}
        options={[
          {
            value: null,
            label: t('payer.everyone'),
            leading: <IconCircle icon={Users} size={AVATAR_SIZE} />,
          },
          ...listLatestMemberships(ledger).map(({ userId, displayName }) => ({
            value: userId,
            label: getMemberName(ledger, userId),
            leading: (
              <Avatar ledger={ledger} userId={userId} name={displayName} size={AVATAR_SIZE} />
            ),
          })),
        ]}
      />
    </>
  );
}
