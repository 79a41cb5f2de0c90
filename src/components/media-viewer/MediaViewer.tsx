import { LinearGradient } from 'expo-linear-gradient';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Expense, Media } from '@/api/types';
import { useExpenseActions } from '@/components/expenses/useExpenseActions';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PAGE_MARGIN } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExpenseLabels } from '@/hooks/useExpenseLabels';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useToday } from '@/hooks/useToday';
import { navigateBack } from '@/utils/navigation';
import { MediaContent } from './MediaContent';

export interface MediaViewerProps {
  expense: Expense;
  media: Media;
}

const BAR_HEIGHT = 60;

export function MediaViewer({ expense, media }: MediaViewerProps): ReactElement {
  const { t } = useTranslation(['day', 'common']);
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const { formatRelativeDate } = useDateFormatter();
  const { categoryName, amount, details } = useExpenseLabels(expense);
  const { setDayCover } = useExpenseActions();
  const [isBarVisible, setIsBarVisible] = useState(true);
  // The player draws its own controls along its edges, so it stays clear of the bar and insets.
  const videoInsets = { paddingTop: insets.top + BAR_HEIGHT, paddingBottom: insets.bottom };

  return (
    <View style={[styles.viewer, { backgroundColor: colors.mediaBackground }]}>
      <View style={[styles.viewer, media.type === 'video' && videoInsets]}>
        <MediaContent
          media={media}
          name={categoryName}
          onPhotoTap={() => setIsBarVisible((isVisible) => !isVisible)}
        />
      </View>
      {isBarVisible && (
        <LinearGradient
          colors={[colors.mediaBackground, colors.scrim]}
          style={[styles.bar, { paddingTop: insets.top, minHeight: insets.top + BAR_HEIGHT }]}
        >
          <IconButton icon={X} label={t('common:actions.close')} onPress={navigateBack} />
          <View style={styles.title}>
            <AppText
              role="heading"
              variant="bodyStrong"
              color="onFill"
              align="center"
              numberOfLines={1}
            >
              {categoryName} · {amount}
            </AppText>
            <AppText variant="caption" color="onFillMuted" align="center" numberOfLines={1}>
              {[formatRelativeDate(expense.date, today), ...details].join(' · ')}
            </AppText>
          </View>
          <IconButton
            icon={Star}
            label={t('setAsCover')}
            onPress={() => void setDayCover(expense)}
          />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
  },
  title: { flex: 1 },
});
