import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ledger } from '@/api/types';
import { DayTile } from '@/components/calendar/DayTile';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { CalendarMonth } from '@/utils/calendar';

export interface MonthImageProps {
  ledger: Ledger;
  month: string;
  calendar: CalendarMonth;
  cellHeight: number;
  areAmountsShown: boolean;
  /** The view to capture. */
  ref: Ref<View>;
}

export function MonthImage({
  ledger,
  month,
  calendar,
  cellHeight,
  areAmountsShown,
  ref,
}: MonthImageProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const colors = useThemeColors();
  const { formatDate } = useDateFormatter();
  const { formatMoney } = useMoneyFormatter();
  const monthName = formatDate(month, 'monthYear');
  const details = [
    t('monthImage.dayCount', { count: calendar.daysByDate.size }),
    areAmountsShown && formatMoney(calendar.total, ledger.currency),
  ];

  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={t('monthImage.preview', { month: monthName })}
      style={[styles.image, { backgroundColor: colors.card }]}
    >
      <YStack gap="$0.5" paddingHorizontal="$1.5" paddingBottom="$2">
        <AppText variant="title" allowFontScaling={false}>
          {monthName}
        </AppText>
        <AppText variant="label" weight="medium" color="textMuted" allowFontScaling={false}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </YStack>
      <MonthGrid
        month={month}
        cellHeight={cellHeight}
        renderDay={(date) => (
          <DayTile
            date={date}
            day={calendar.daysByDate.get(date)}
            emptyColor="fill"
            isTotalHidden={!areAmountsShown}
          />
        )}
      />
      <XStack alignItems="center" justifyContent="center" gap="$1.5" paddingTop="$3">
        <AppLogo size={18} />
        <AppText variant="captionStrong" allowFontScaling={false}>
          {t('common:appName')}
        </AppText>
      </XStack>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { paddingHorizontal: 12, paddingTop: 18, paddingBottom: 14 },
});
