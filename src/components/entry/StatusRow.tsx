import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TONE_COLORS, type Tone } from '@/constants/theme';

export interface StatusRowProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  caption?: string;
  trailing?: ReactNode;
}

const MAX_FONT_SCALE = 1.15;

/** Fits two lines in 44 points, the only spare height of the form on a short phone. */
export function StatusRow({ tone, icon, title, caption, trailing }: StatusRowProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <XStack
      alignItems="center"
      gap="$2.5"
      minHeight="$target"
      paddingHorizontal="$3.5"
      paddingVertical="$0.5"
      borderRadius="$button"
      backgroundColor={tone === 'neutral' ? '$card' : `$${background}`}
    >
      <Icon icon={icon} size={18} color={foreground} />
      <YStack flex={1}>
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          weight={caption === undefined ? 'medium' : 'semibold'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant="micro"
            weight="medium"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {caption}
          </AppText>
        )}
      </YStack>
      {trailing}
    </XStack>
  );
}
