import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';

export function useMemberName(): (ledger: Pick<Ledger, 'members'>, userId: string) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ members }, userId) =>
      members.find((member) => member.userId === userId)?.displayName ?? t('formerMember'),
    [t],
  );
}
