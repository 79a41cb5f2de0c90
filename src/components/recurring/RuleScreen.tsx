import { canModifyRow } from '@daytile/domain/permissions';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useProfile } from '@/hooks/useProfile';
import { useRules } from '@/hooks/useRules';
import { navigateBack } from '@/utils/navigation';

import { RuleDetails } from './RuleDetails';
import { RuleEditor } from './RuleEditor';

export function RuleScreen(): ReactElement {
  const { t } = useTranslation('recurring');
  const { id } = useLocalSearchParams<{ id: string }>();
  const ledger = useActiveLedger();
  const profile = useProfile();
  const storedRule = useRules(ledger.id).find((candidate) => candidate.id === id);
  // Keeps a deleted rule on the screen while the screen closes.
  const [openedRule] = useState(storedRule);
  const rule = storedRule ?? openedRule;

  if (rule?.ledgerId !== ledger.id) {
    return (
      <Screen header={<ScreenHeader title={t('form.editTitle')} />}>
        <EmptyState
          illustration="recurring"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return canModifyRow(profile.id, rule, ledger) ? (
    <RuleEditor ledger={ledger} rule={rule} />
  ) : (
    <RuleDetails ledger={ledger} rule={rule} />
  );
}
