import { LinearGradient } from 'expo-linear-gradient';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '@/components/expenses/MediaImage';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII, type ThemeColorName } from '@/constants/theme';
import { useMediaSource } from '@/hooks/useMediaSource';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { CalendarDay, TintStep } from '@/utils/calendar';

export interface DayTileProps {
  date: string;
  day: CalendarDay | undefined;
  /** The background of a day without expenses; null draws only its outline. */
  emptyColor: ThemeColorName | null;
  isTotalHidden?: boolean;
}

const TINT_COLORS: Record<TintStep, { background: ThemeColorName; foreground: ThemeColorName }> = {
  1: { background: 'tint1', foreground: 'text' },
  2: { background: 'tint2', foreground: 'text' },
  3: { background: 'tint3', foreground: 'text' },
  4: { background: 'tint4', foreground: 'onInverse' },
};

const MAX_TEXT_SCALE = 1.15;
/** The scrim has its full opacity behind both texts, which must be legible on a white receipt. */
const SCRIM_LOCATIONS = [0.14, 0.44, 0.56, 0.86] as const;

/** One pixel of the month: the day's cover photo, or a block tinted by its total. */
export function DayTile({
  date,
  day,
  emptyColor,
  isTotalHidden = false,
}: DayTileProps): ReactElement {
  const colors = useThemeColors();
  const { formatCompactAmount } = useMoneyFormatter();
  const media = day?.cover?.media ?? null;
  const hasPhoto = useMediaSource(media, 'thumbnail') !== null;
  const tint = day && TINT_COLORS[day.tintStep];
  const background = tint?.background ?? emptyColor;
  const foreground = hasPhoto ? 'onFill' : (tint?.foreground ?? 'textMuted');
  const shadowStyle = hasPhoto && [styles.textShadow, { textShadowColor: colors.scrimStrong }];
  const textProps = {
    color: foreground,
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
    numberOfLines: 1,
  } as const;

  return (
    <View
      style={[
        styles.tile,
        background
          ? { backgroundColor: colors[background] }
          : { boxShadow: `inset 0 0 0 1px ${colors.border}` },
      ]}
    >
      {media && hasPhoto && (
        <>
          <MediaImage media={media} />
          <LinearGradient
            colors={[
              colors.scrim,
              colors.scrimClear,
              colors.scrimClear,
              isTotalHidden ? colors.scrimClear : colors.scrim,
            ]}
            locations={SCRIM_LOCATIONS}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <AppText variant="micro" {...textProps} style={[styles.dayNumber, shadowStyle]}>
        {Number(date.slice(-2))}
      </AppText>
      {day && !isTotalHidden && (
        <View style={styles.total}>
          {day.pendingCount === day.expenses.length ? (
            <Icon icon={Clock} size={10} color={foreground} strokeWidth={2.5} />
          ) : (
            <AppText variant="micro" {...textProps} style={[styles.totalText, shadowStyle]}>
              {formatCompactAmount(day.total)}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: RADII.cell, overflow: 'hidden' },
  dayNumber: { position: 'absolute', top: 5, left: 6, fontSize: 12 },
  total: {
    position: 'absolute',
    left: 1,
    right: 5,
    bottom: 4,
    minHeight: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  textShadow: { textShadowOffset: { width: 0, height: 0.5 }, textShadowRadius: 3 },
  totalText: { letterSpacing: -0.25 },
});
