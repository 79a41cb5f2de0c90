import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration, type IllustrationSubject } from './Illustration';

export interface EmptyStateProps {
  illustration: IllustrationSubject;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
  /** Smaller and without vertical centring, for use inside a card. */
  isCompact?: boolean;
  /** Further actions. */
  children?: ReactNode;
}

/** In a shorter window, a card's illustration would push its text off the screen. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const hasIllustration = !isCompact || height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;

  return (
    <YStack
      flexGrow={isCompact ? 0 : 1}
      alignItems="center"
      justifyContent="center"
      gap={isCompact ? '$3' : '$5'}
      paddingHorizontal="$4"
      paddingTop={isCompact ? '$2' : '$6'}
      paddingBottom={isCompact ? '$2' : '$12'}
    >
      {hasIllustration && <Illustration subject={illustration} width={isCompact ? 120 : 184} />}
      <YStack gap="$1.5" maxWidth={300}>
        <AppText role="heading" variant={isCompact ? 'header' : 'subtitle'} align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="callout" color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </YStack>
      {(action || children) && (
        <YStack gap="$2" minWidth={isCompact ? 0 : 220}>
          {action && <Button {...action} size={isCompact ? 'small' : 'regular'} />}
          {children}
        </YStack>
      )}
    </YStack>
  );
}
