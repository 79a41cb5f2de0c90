import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View
      style={[
        { backgroundColor: colors.card },
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  divider: { height: 1, marginHorizontal: 14 },
});
