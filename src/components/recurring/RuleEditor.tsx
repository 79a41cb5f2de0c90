import { useState, type ReactElement } from 'react';

import type { Ledger, Recurring } from '@/api/types';
import { useAccount } from '@/hooks/useAccount';
import { pickChangedFields } from '@/stores/changed-fields';
import type { RuleFields } from '@/sync/mutations';
import { pickRuleFields } from '@/utils/rule-form';

import { RuleForm } from './RuleForm';

export interface RuleEditorProps {
  ledger: Ledger;
  rule: Recurring;
}

export function RuleEditor({ ledger, rule }: RuleEditorProps): ReactElement {
  const { rules } = useAccount();
  const [initialFields] = useState(() => pickRuleFields(rule));

  async function updateRule(fields: RuleFields): Promise<boolean> {
    await rules.updateRule(ledger.id, rule.id, pickChangedFields(initialFields, fields));
    return true;
  }

  return <RuleForm ledger={ledger} rule={rule} defaultValues={initialFields} onSave={updateRule} />;
}
