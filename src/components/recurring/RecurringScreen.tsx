import { getMonthOfDate } from '@daytile/domain/dates';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recurring } from '@/api/types';
import { ExpenseLoadState } from '@/components/analytics/ExpenseLoadState';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccess } from '@/hooks/useAccess';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useMonthExpenses } from '@/hooks/useMonthExpenses';
import { useRules } from '@/hooks/useRules';
import { useToday } from '@/hooks/useToday';
import { listScheduledRules } from '@/utils/recurring-rules';

import { DeleteRuleSheet } from './DeleteRuleSheet';
import { MonthlyTotalCard } from './MonthlyTotalCard';
import { RuleList } from './RuleList';

export function RecurringScreen(): ReactElement {
  const { t } = useTranslation('recurring');
  const today = useToday();
  const ledger = useActiveLedger();
  const rules = useRules(ledger.id);
  // A ledger's rules download together with its current month.
  const download = useMonthExpenses(ledger.id, getMonthOfDate(today));
  const { hasAccess, requireAccess } = useAccess();
  const [ruleToDelete, setRuleToDelete] = useState<Recurring | null>(null);
  const scheduledRules = useMemo(() => listScheduledRules(rules, today), [rules, today]);
  const activeRules = scheduledRules
    .filter(({ status }) => status === 'active')
    .map(({ rule }) => rule);
  const isEmpty = rules.length === 0;
  const addAction = {
    label: t('add'),
    icon: Plus,
    onPress: () => {
      if (requireAccess()) router.push('/recurring/new');
    },
  };
  const expiryMessage = !hasAccess && (
    <InlineMessage
      tone="warning"
      icon={Lock}
      message={t('expired')}
      action={{ label: t('seePlans'), onPress: () => router.push('/plan') }}
    />
  );

  return (
    <Screen
      isScrollable={isEmpty}
      header={
        <ScreenHeader title={t('title')} trailing={!isEmpty && <IconButton {...addAction} />} />
      }
    >
      {isEmpty && expiryMessage}
      {isEmpty && download.status !== 'ready' && (
        <ExpenseLoadState status={download.status} onRetry={download.retry} />
      )}
      {isEmpty && download.status === 'ready' && (
        <EmptyState
          illustration="recurring"
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      )}
      {!isEmpty && (
        <RuleList
          scheduledRules={scheduledRules}
          ledger={ledger}
          onDelete={setRuleToDelete}
          header={
            <YStack gap="$page" paddingTop="$1">
              {expiryMessage}
              <MonthlyTotalCard ledger={ledger} activeRules={activeRules} />
            </YStack>
          }
        />
      )}
      {ruleToDelete && (
        <DeleteRuleSheet rule={ruleToDelete} onClose={() => setRuleToDelete(null)} />
      )}
    </Screen>
  );
}
