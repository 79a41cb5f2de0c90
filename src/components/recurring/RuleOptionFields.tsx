import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@/api/types';
import { PayerSheet } from '@/components/pickers/PayerSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Switch } from '@/components/ui/Switch';
import { useMemberName } from '@/hooks/useMemberName';
import type { RuleFormValues } from '@/utils/rule-form';

export interface RuleOptionFieldsProps {
  control: Control<RuleFormValues>;
  ledger: Ledger;
}

export function RuleOptionFields({ control, ledger }: RuleOptionFieldsProps): ReactElement {
  const { t } = useTranslation('recurring');
  const getMemberName = useMemberName();
  const [isPayerSheetOpen, setIsPayerSheetOpen] = useState(false);
  const { field: isFixed } = useController({ control, name: 'isFixed' });
  const { field: payerId } = useController({ control, name: 'payerId' });

  return (
    <>
      <ListSection>
        <ListRow
          title={t('form.isFixed')}
          trailing={
            <Switch label={t('form.isFixed')} value={isFixed.value} onChange={isFixed.onChange} />
          }
        />
        {ledger.kind === 'group' && (
          <ListRow
            title={t('form.payer')}
            value={getMemberName(ledger, payerId.value)}
            onPress={() => setIsPayerSheetOpen(true)}
          />
        )}
      </ListSection>
      <PayerSheet
        isOpen={isPayerSheetOpen}
        onClose={() => setIsPayerSheetOpen(false)}
        ledger={ledger}
        value={payerId.value}
        onSelect={payerId.onChange}
      />
    </>
  );
}
