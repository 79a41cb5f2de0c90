import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

export interface BarTooltipProps {
  text: string;
  /** The bar's centre, from 0 at the chart's left edge to 1 at its right edge. */
  positionRatio: number;
  bottom: number;
}

/** The spacers share the free width, so the tooltip covers its bar and stays inside the chart. */
export function BarTooltip({ text, positionRatio, bottom }: BarTooltipProps): ReactElement {
  return (
    <XStack aria-hidden position="absolute" left={0} right={0} bottom={bottom} pointerEvents="none">
      <View flexGrow={positionRatio} />
      <View
        paddingHorizontal="$2.5"
        paddingVertical="$1"
        borderRadius="$full"
        backgroundColor="$inverse"
      >
        <AppText variant="captionStrong" color="onInverse" numberOfLines={1} isTabular>
          {text}
        </AppText>
      </View>
      <View flexGrow={1 - positionRatio} />
    </XStack>
  );
}
