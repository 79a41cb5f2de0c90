import { YStack } from '@tamagui/stacks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger, Recurring } from '@/api/types';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExpenseCategory } from '@/hooks/useExpenseCategory';
import { useMemberName } from '@/hooks/useMemberName';

export interface RuleDetailsProps {
  ledger: Ledger;
  rule: Recurring;
}

/** A rule as seen by a member who cannot change it. */
export function RuleDetails({ ledger, rule }: RuleDetailsProps): ReactElement {
  const { t } = useTranslation(['recurring', 'common']);
  const category = useExpenseCategory(rule);
  const getCategoryName = useCategoryName();
  const getMemberName = useMemberName();
  const { formatDate } = useDateFormatter();

  return (
    <Screen header={<ScreenHeader title={t('form.editTitle')} />}>
      <YStack alignItems="center" gap="$1.5" paddingVertical="$2">
        <CategoryIcon category={category} size={52} />
        <AppText variant="header" align="center">
          {rule.name}
        </AppText>
        <Amount amount={rule.amount} currency={rule.currency} align="center" />
        {rule.paused && <Badge tone="warning" text={t('sections.paused')} />}
      </YStack>
      <ListSection>
        <ListRow
          title={t('form.category')}
          value={`${getCategoryName(category)} · ${t(rule.isFixed ? 'common:fixed' : 'common:variable')}`}
        />
        <ListRow title={t('form.interval')} value={t(`intervals.${rule.interval}`)} />
        <ListRow title={t('form.startDate')} value={formatDate(rule.startDate, 'fullShort')} />
        <ListRow
          title={t('form.endDate')}
          value={
            rule.endDate === null ? t('form.noEndDate') : formatDate(rule.endDate, 'fullShort')
          }
        />
        <ListRow title={t('form.payer')} value={getMemberName(ledger, rule.payerId)} />
      </ListSection>
      <InlineMessage
        tone="neutral"
        icon={Lock}
        message={t(rule.authorId === ledger.ownerId ? 'form.ownerOnly' : 'form.readOnly', {
          name: getMemberName(ledger, rule.authorId),
        })}
      />
    </Screen>
  );
}
