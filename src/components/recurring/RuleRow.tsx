import { canModifyRow } from '@daytile/domain/permissions';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger, Recurring } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeableRow, type SwipeAction } from '@/components/ui/SwipeableRow';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExpenseCategory } from '@/hooks/useExpenseCategory';
import { useMemberName } from '@/hooks/useMemberName';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import type { ScheduledRule } from '@/utils/recurring-rules';

import { useRulePause } from './useRulePause';

export interface RuleRowProps {
  scheduledRule: ScheduledRule<Recurring>;
  ledger: Ledger;
  onDelete: (rule: Recurring) => void;
}

export function RuleRow({
  scheduledRule: { rule, status, nextDueDate },
  ledger,
  onDelete,
}: RuleRowProps): ReactElement {
  const { t } = useTranslation(['recurring', 'common']);
  const today = useToday();
  const profile = useProfile();
  const category = useExpenseCategory(rule);
  const { formatMoney } = useMoneyFormatter();
  const { formatRelativeDate } = useDateFormatter();
  const getMemberName = useMemberName();
  const togglePause = useRulePause();

  const amount = formatMoney(rule.amount, rule.currency);
  const interval = t(`intervals.${rule.interval}`);
  const subtitle = [
    nextDueDate && t('nextDue', { date: formatRelativeDate(nextDueDate, today) }),
    ledger.kind === 'group' && getMemberName(ledger, rule.payerId),
  ]
    .filter(Boolean)
    .join(' · ');
  const pauseAction: SwipeAction = {
    label: t(rule.paused ? 'resume' : 'pause'),
    icon: rule.paused ? Play : Pause,
    onPress: () => togglePause(rule),
  };
  const deleteAction: SwipeAction = {
    label: t('common:actions.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => onDelete(rule),
  };
  const actions = status === 'ended' ? [deleteAction] : [pauseAction, deleteAction];

  return (
    <SwipeableRow actions={canModifyRow(profile.id, rule, ledger) ? actions : []}>
      <ListRow
        title={rule.name}
        subtitle={subtitle || undefined}
        label={[rule.name, amount, interval, subtitle].filter(Boolean).join(', ')}
        leading={<CategoryIcon category={category} size={40} />}
        trailing={
          <YStack alignItems="flex-end" maxWidth="50%">
            <AppText
              variant="bodyStrong"
              color={status === 'active' ? 'text' : 'textMuted'}
              align="right"
              isTabular
              style={{ letterSpacing: -0.4 }}
            >
              {amount}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {interval}
            </AppText>
          </YStack>
        }
        onPress={() => router.push(`/recurring/${rule.id}`)}
      />
    </SwipeableRow>
  );
}
