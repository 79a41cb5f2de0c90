import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { BudgetUsage } from '@/utils/budget';

export interface BudgetProgressProps {
  usage: BudgetUsage;
  title?: string;
  caption: string;
  /** Shown at the right of `title`, or of `caption` when there is no title. */
  detail: string | null;
  /** The bar's colour until the budget is exceeded; the accent by default. */
  color?: string;
}

export function BudgetProgress({
  usage,
  title,
  caption,
  detail,
  color,
}: BudgetProgressProps): ReactElement {
  const colors = useThemeColors();
  const isOverspent = usage.overspent > 0n;
  const detailText = detail !== null && (
    <AppText
      variant={isOverspent ? 'captionStrong' : 'caption'}
      color={isOverspent ? 'danger' : 'textMuted'}
    >
      {detail}
    </AppText>
  );

  return (
    <YStack gap="$1.5">
      {title !== undefined && (
        <XStack alignItems="center" justifyContent="space-between" columnGap="$2" flexWrap="wrap">
          <AppText weight="medium" numberOfLines={1}>
            {title}
          </AppText>
          {detailText}
        </XStack>
      )}
      <ProgressBar progress={usage.fillRatio} color={isOverspent ? colors.danger : color} />
      <XStack justifyContent="space-between" columnGap="$2" flexWrap="wrap">
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        {title === undefined && detailText}
      </XStack>
    </YStack>
  );
}
