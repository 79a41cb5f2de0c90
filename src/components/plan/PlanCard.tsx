import { getAccessEndMs, getTrialDaysLeft, TRIAL_DAY_COUNT } from '@daytile/domain/access';
import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';

export function PlanCard(): ReactElement {
  const { t } = useTranslation('plan');
  const colors = useThemeColors();
  const { clock } = useServices();
  const { formatDate } = useDateFormatter();
  const profile = useProfile();
  const { plan } = useAccess();
  const trialDayCount = getTrialDaysLeft(profile, clock.getNow());
  const date =
    plan === 'lifetime' ? '' : formatDate(new Date(getAccessEndMs(profile)).toISOString(), 'full');

  return (
    <LinearGradient
      colors={[colors.accentFill, colors.accentDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: RADII.card, padding: 20, gap: 2 }}
    >
      <AppText variant="label" color="onFill">
        {t(plan === 'trial' ? 'names.trial' : 'currentPlan')}
      </AppText>
      <AppText role="heading" variant="display" color="onFill">
        {plan === 'trial' ? t('daysLeft', { count: trialDayCount }) : t(`names.${plan}`)}
      </AppText>
      {plan === 'trial' ? (
        <XStack aria-hidden gap="$1" paddingTop="$2.5">
          {Array.from({ length: TRIAL_DAY_COUNT }, (_, index) => (
            <YStack
              key={index}
              flex={1}
              height={6}
              borderRadius="$full"
              backgroundColor={index < trialDayCount ? '$onFill' : '$onFillSubtle'}
            />
          ))}
        </XStack>
      ) : (
        <AppText variant="callout" color="onFill">
          {t(`details.${plan}`, { date })}
        </AppText>
      )}
    </LinearGradient>
  );
}
