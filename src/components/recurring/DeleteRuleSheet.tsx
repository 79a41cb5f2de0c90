import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recurring } from '@/api/types';
import { ConfirmActionSheet } from '@/components/ui/ConfirmActionSheet';
import { useAccount } from '@/hooks/useAccount';

export interface DeleteRuleSheetProps {
  rule: Recurring;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRuleSheet({ rule, onClose, onDeleted }: DeleteRuleSheetProps): ReactElement {
  const { t } = useTranslation(['recurring', 'common']);
  const { rules } = useAccount();

  return (
    <ConfirmActionSheet
      isOpen
      onClose={onClose}
      title={t('deletion.title', { name: rule.name })}
      message={t('deletion.message')}
      confirmLabel={t('common:actions.delete')}
      action={async () => {
        await rules.deleteRule(rule.ledgerId, rule.id);
        onDeleted?.();
      }}
    />
  );
}
