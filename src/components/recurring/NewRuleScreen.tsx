import type { ReactElement } from 'react';

import { useAccess } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import type { RuleFields } from '@/sync/mutations';
import { createRuleFormValues } from '@/utils/rule-form';

import { RuleForm } from './RuleForm';

export function NewRuleScreen(): ReactElement {
  const ledger = useActiveLedger();
  const profile = useProfile();
  const today = useToday();
  const { rules } = useAccount();
  const { requireAccess } = useAccess();

  async function createRule(fields: RuleFields): Promise<boolean> {
    if (!requireAccess()) return false;
    await rules.createRule(ledger.id, fields);
    return true;
  }

  return (
    <RuleForm
      key={ledger.id}
      ledger={ledger}
      rule={null}
      defaultValues={createRuleFormValues(ledger.currency, profile.id, today)}
      onSave={createRule}
    />
  );
}
