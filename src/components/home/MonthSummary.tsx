import type { CurrencyCode } from '@daytile/domain/currencies';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PendingRateBadge } from '@/components/analytics/PendingRateBadge';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { HomeMonth } from '@/hooks/useHomeMonth';
import type { LoadStatus } from '@/sync/expense-queries';
import type { CalendarMonth } from '@/utils/calendar';
import { ConnectionBadge } from './ConnectionBadge';

export interface MonthSummaryProps {
  homeMonth: HomeMonth;
  status: LoadStatus;
  calendar: CalendarMonth;
  currency: CurrencyCode;
}

export function MonthSummary({
  homeMonth,
  status,
  calendar,
  currency,
}: MonthSummaryProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatDate } = useDateFormatter();
  const { month, isCurrentMonth, canStep, stepMonth, showCurrentMonth } = homeMonth;

  return (
    <YStack paddingHorizontal="$page" paddingTop="$1">
      <XStack alignItems="center" gap="$2" zIndex={1}>
        <AppText
          role="heading"
          aria-live="polite"
          variant="callout"
          weight="semibold"
          color="textMuted"
          numberOfLines={1}
        >
          {formatDate(month, 'monthYear')}
        </AppText>
        {!isCurrentMonth && (
          <Touchable
            label={t('goToToday')}
            feedback="fade"
            onPress={showCurrentMonth}
            style={styles.today}
          >
            <AppText variant="callout" weight="semibold" color="accent">
              {t('common:today')}
            </AppText>
          </Touchable>
        )}
        <XStack flex={1} justifyContent="flex-end">
          <ConnectionBadge />
        </XStack>
      </XStack>
      <XStack alignItems="center" gap="$2" minHeight={52}>
        <View flex={1}>
          {status === 'ready' && (
            <Amount
              testID="month-total"
              amount={calendar.total}
              currency={currency}
              size={42}
              shouldCountUp
            />
          )}
          {status === 'loading' && <Skeleton width="70%" height={36} />}
          {status === 'error' && (
            <AppText aria-hidden variant="display" color="textMuted">
              —
            </AppText>
          )}
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={!canStep(-1)}
          onPress={() => stepMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          disabled={!canStep(1)}
          onPress={() => stepMonth(1)}
        />
      </XStack>
      <PendingRateBadge count={calendar.pendingCount} />
    </YStack>
  );
}

const styles = StyleSheet.create({
  // A full-size target on a line of small text.
  today: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginVertical: -12,
    paddingHorizontal: 4,
    justifyContent: 'center',
  },
});
