import type { CurrencyCode } from '@daytile/domain/currencies';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Media } from '@/api/types';
import { DayTile } from '@/components/calendar/DayTile';
import { MediaImage } from '@/components/expenses/MediaImage';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useMediaSource } from '@/hooks/useMediaSource';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { CalendarDay } from '@/utils/calendar';

export interface DayHeroProps {
  date: string;
  day: CalendarDay;
  currency: CurrencyCode;
}

const PHOTO_SHARE_OF_WINDOW = 0.35;
const SCRIM_LOCATIONS = [0.3, 0.48, 0.7, 1] as const;

function DayTotal({
  day,
  currency,
  isOverPhoto,
}: Omit<DayHeroProps, 'date'> & { isOverPhoto: boolean }): ReactElement {
  const { t } = useTranslation();
  const counts = [
    t('expenseCount', { count: day.expenses.length }),
    day.pendingCount > 0 && t('pendingRateCount', { count: day.pendingCount }),
  ];

  return (
    <>
      <AppText variant="label" weight="medium" color={isOverPhoto ? 'onFill' : 'textMuted'}>
        {counts.filter(Boolean).join(' · ')}
      </AppText>
      <Amount
        testID="day-total"
        amount={day.total}
        currency={currency}
        size={38}
        color={isOverPhoto ? 'onFill' : 'text'}
        signColor={isOverPhoto ? 'onFillMuted' : 'textMuted'}
        shouldCountUp
      />
    </>
  );
}

function CoverPhoto({ expenseId, media }: { expenseId: string; media: Media }): ReactElement {
  const { t } = useTranslation('day');
  const colors = useThemeColors();

  return (
    <Touchable
      label={t('viewCover')}
      feedback="fade"
      onPress={() => router.navigate(`/media/${expenseId}`)}
      style={[styles.photo, { backgroundColor: colors.border }]}
    >
      <MediaImage media={media} />
      {media.type === 'photo' && <MediaImage media={media} quality="full" />}
      <LinearGradient
        colors={[colors.scrimClear, colors.scrimLight, colors.scrim, colors.scrimStrong]}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        <Badge tone="overlay" icon={Star} text={t('cover')} />
      </View>
      {media.type === 'video' && (
        <View style={[styles.playMark, { backgroundColor: colors.scrim }]}>
          <Play size={24} color={colors.onFill} fill={colors.onFill} />
        </View>
      )}
    </Touchable>
  );
}

/** The day's total over its cover photo, or beside its tinted tile when it has none. */
export function DayHero({ date, day, currency }: DayHeroProps): ReactElement {
  const window = useWindowDimensions();
  const { cover } = day;
  const source = useMediaSource(cover?.media ?? null, 'thumbnail');

  if (!source || !cover?.media) {
    return (
      <Card flexDirection="row" alignItems="center" gap="$3" padding="$3.5">
        <View aria-hidden style={styles.tile}>
          <DayTile date={date} day={day} emptyColor={null} isTotalHidden />
        </View>
        <View style={styles.totalBesideTile}>
          <DayTotal day={day} currency={currency} isOverPhoto={false} />
        </View>
      </Card>
    );
  }
  return (
    <View style={[styles.hero, { minHeight: Math.round(window.height * PHOTO_SHARE_OF_WINDOW) }]}>
      <CoverPhoto expenseId={cover.id} media={cover.media} />
      <View style={styles.totalOverPhoto}>
        <DayTotal day={day} currency={currency} isOverPhoto />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', borderRadius: RADII.card, overflow: 'hidden' },
  photo: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 14, left: 14 },
  playMark: { padding: 18, borderRadius: RADII.full },
  totalOverPhoto: { paddingHorizontal: 16, paddingVertical: 12, pointerEvents: 'none' },
  tile: { width: 48, height: 72 },
  totalBesideTile: { flex: 1 },
});
