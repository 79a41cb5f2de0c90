import { View } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { RADII } from '@/constants/theme';
import { Divider } from './Divider';

export interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const topRadius = isFirst ? RADII.card : 0;
  const bottomRadius = isLast ? RADII.card : 0;

  return (
    <View
      backgroundColor="$card"
      overflow="hidden"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Divider marginHorizontal="$3.5" />}
      {children}
    </View>
  );
}
