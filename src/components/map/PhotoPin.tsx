import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Expense } from '@/api/types';
import { ExpenseThumbnail } from '@/components/expenses/ExpenseThumbnail';
import { AppText } from '@/components/ui/AppText';
import { RADII, SHADOWS } from '@/constants/theme';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Includes the badge and the shadow, because Android clips a marker to its bounds. */
const FRAME_SIZE = 76;
const THUMBNAIL_SIZE = 46;
const SELECTED_THUMBNAIL_SIZE = 58;
const BORDER_WIDTH = 3;
const BADGE_SIZE = 22;

export interface PhotoPinProps {
  cover: Expense;
  expenseCount: number;
  isSelected: boolean;
  onImageSettled: () => void;
}

export const PhotoPin = memo(function PhotoPin({
  cover,
  expenseCount,
  isSelected,
  onImageSettled,
}: PhotoPinProps): ReactElement {
  const colors = useThemeColors();
  const { formatCompactAmount } = useMoneyFormatter();

  return (
    <View collapsable={false} style={styles.frame}>
      <View
        style={[
          styles.tile,
          { backgroundColor: colors.card, borderColor: isSelected ? colors.accent : colors.raised },
        ]}
      >
        <ExpenseThumbnail
          expense={cover}
          size={isSelected ? SELECTED_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
          onSettled={onImageSettled}
        />
      </View>
      {expenseCount > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
          <AppText variant="micro" color="onFill" allowFontScaling={false}>
            {formatCompactAmount(String(expenseCount))}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: FRAME_SIZE, height: FRAME_SIZE, alignItems: 'center', justifyContent: 'center' },
  tile: {
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.thumbnail + BORDER_WIDTH,
    boxShadow: SHADOWS.marker,
  },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
