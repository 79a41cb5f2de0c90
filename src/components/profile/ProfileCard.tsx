import { getTrialDaysLeft } from '@daytile/domain/access';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useAccess } from '@/hooks/useAccess';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useSyncSummary } from '@/hooks/useSyncSummary';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('plan');
  const { clock } = useServices();
  const profile = useProfile();
  const ledger = useActiveLedger();
  const { plan, hasAccess } = useAccess();
  const syncSummary = useSyncSummary();
  const planText =
    plan === 'trial'
      ? t('daysLeft', { count: getTrialDaysLeft(profile, clock.getNow()) })
      : t(`names.${plan}`);

  return (
    <Card flexDirection="row" alignItems="center" gap="$3.5">
      <Avatar ledger={ledger} userId={profile.id} name={profile.displayName} size={56} />
      <YStack flex={1} alignItems="flex-start" gap="$0.5">
        <XStack alignSelf="stretch" alignItems="center" gap="$2">
          <AppText variant="header" numberOfLines={1} flex={1}>
            {profile.displayName}
          </AppText>
          <Badge text={planText} tone={hasAccess ? 'accent' : 'warning'} />
        </XStack>
        <Badge isPlain {...syncSummary} />
      </YStack>
    </Card>
  );
}
