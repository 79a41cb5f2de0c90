import type { CurrencyCode } from '@daytile/domain/currencies';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TINT_COLORS } from '@/components/calendar/tint-colors';
import { MediaImage } from '@/components/expenses/MediaImage';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useMediaSource } from '@/hooks/useMediaSource';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { CalendarDay } from '@/utils/calendar';

export interface DayHeroProps {
  day: CalendarDay;
  currency: CurrencyCode;
}

const PHOTO_SHARE_OF_WINDOW = 0.35;
const TINT_HEIGHT = 132;
const SCRIM_LOCATIONS = [0.3, 0.52, 0.76, 1] as const;

export function DayHero({ day, currency }: DayHeroProps): ReactElement {
  const { t } = useTranslation(['day', 'common']);
  const colors = useThemeColors();
  const window = useWindowDimensions();
  const { cover, pendingCount } = day;
  const hasPhoto = useMediaSource(cover?.media ?? null, 'thumbnail') !== null;
  const tint = TINT_COLORS[day.tintStep];
  const foreground = hasPhoto ? 'onFill' : tint.foreground;
  const counts = [
    t('common:expenseCount', { count: day.expenses.length }),
    pendingCount > 0 && t('common:pendingRateCount', { count: pendingCount }),
  ];

  return (
    <View
      style={[
        styles.hero,
        {
          minHeight: hasPhoto ? Math.round(window.height * PHOTO_SHARE_OF_WINDOW) : TINT_HEIGHT,
          backgroundColor: colors[tint.background],
        },
      ]}
    >
      {hasPhoto && cover?.media && (
        <Touchable
          label={t('viewCover')}
          feedback="fade"
          onPress={() => router.navigate(`/media/${cover.id}`)}
          style={styles.photo}
        >
          <MediaImage media={cover.media} />
          {cover.media.type === 'photo' && <MediaImage media={cover.media} quality="full" />}
          <LinearGradient
            colors={[colors.scrimClear, colors.scrimLight, colors.scrim, colors.scrimStrong]}
            locations={SCRIM_LOCATIONS}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.badge}>
            <Badge tone="overlay" icon={Star} text={t('cover')} />
          </View>
          {cover.media.type === 'video' && (
            <View style={[styles.playMark, { backgroundColor: colors.scrim }]}>
              <Play size={24} color={colors.onFill} fill={colors.onFill} />
            </View>
          )}
        </Touchable>
      )}
      <View style={styles.summary}>
        <AppText variant="label" weight="medium" color={foreground}>
          {counts.filter(Boolean).join(' · ')}
        </AppText>
        <Amount
          testID="day-total"
          amount={day.total}
          currency={currency}
          size={38}
          color={foreground}
          signColor={foreground}
          shouldCountUp
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', borderRadius: RADII.card, overflow: 'hidden' },
  photo: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 14, left: 14 },
  playMark: { padding: 18, borderRadius: RADII.full },
  summary: { paddingHorizontal: 16, paddingVertical: 12, pointerEvents: 'none' },
});
