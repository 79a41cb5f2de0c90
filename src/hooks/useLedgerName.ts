import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';

export function useLedgerName(): (ledger: Pick<Ledger, 'kind' | 'name'>) => string {
  const { t } = useTranslation();
  return useCallback(({ kind, name }) => (kind === 'personal' ? t('ledger.personal') : name), [t]);
}
