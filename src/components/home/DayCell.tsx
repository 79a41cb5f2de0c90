import type { CurrencyCode } from '@daytile/domain/currencies';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { DayTile } from '@/components/calendar/DayTile';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useUploadState } from '@/hooks/useUploadState';
import { isSameTile, type CalendarDay } from '@/utils/calendar';
import { ScaleInView } from './ScaleInView';

export interface DayCellProps {
  date: string;
  day: CalendarDay | undefined;
  today: string;
  currency: CurrencyCode;
  /** Set while an expense of this day has just been saved. */
  savedExpenseId: string | null;
}

const RING_OFFSET = 1.5;

/** A change to one expense rebuilds every `CalendarDay` of its month. */
function arePropsEqual(
  { day, ...props }: DayCellProps,
  { day: nextDay, ...nextProps }: DayCellProps,
): boolean {
  return shallow(props, nextProps) && isSameTile(day, nextDay);
}

export const DayCell = memo(function DayCell({
  date,
  day,
  today,
  currency,
  savedExpenseId,
}: DayCellProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const colors = useThemeColors();
  const { formatDate } = useDateFormatter();
  const { formatMoney } = useMoneyFormatter();
  const uploadState = useUploadState(day?.cover?.media ?? null);
  const isUploadFailed = uploadState === 'failed';
  const isToday = date === today;
  const tile = <DayTile date={date} day={day} emptyColor={date > today ? null : 'card'} />;

  const summary = [
    isToday && t('common:today'),
    formatDate(date, 'weekdayDayMonth'),
    day ? t('common:expenseCount', { count: day.expenses.length }) : t('noExpenses'),
    day && formatMoney(day.total, currency),
    day?.pendingCount && t('common:pendingRateCount', { count: day.pendingCount }),
  ];

  return (
    <Touchable
      testID={`day-${date}`}
      label={summary.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/days/${date}`)}
      hitSlop={2}
      style={styles.cell}
    >
      {/* The empty tile fills the cell until the new one has grown over it. */}
      {savedExpenseId !== null && (
        <View style={StyleSheet.absoluteFill}>
          <DayTile date={date} day={undefined} emptyColor="card" />
        </View>
      )}
      {savedExpenseId === null ? tile : <ScaleInView key={savedExpenseId}>{tile}</ScaleInView>}
      {isToday && (
        <View style={[styles.ring, { borderColor: colors.accent }]}>
          {day && <View style={[styles.ringGap, { borderColor: colors.background }]} />}
        </View>
      )}
      {uploadState !== null && uploadState !== 'uploaded' && (
        <View
          style={[
            styles.uploadMark,
            { backgroundColor: isUploadFailed ? colors.dangerFill : colors.accentFill },
          ]}
        >
          <Icon
            icon={isUploadFailed ? CircleAlert : CloudUpload}
            size={10}
            color="onFill"
            strokeWidth={2.5}
          />
        </View>
      )}
    </Touchable>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  cell: { flex: 1 },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    borderRadius: RADII.cell + RING_OFFSET,
  },
  ringGap: { flex: 1, borderWidth: 1.5, borderRadius: RADII.cell - 0.5 },
  uploadMark: { position: 'absolute', top: 4, right: 4, padding: 3, borderRadius: RADII.full },
});
