import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '@/utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title. */
  center?: ReactNode;
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  center,
  leading = 'back',
  onLeadingPress = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack alignItems="center" gap="$2" paddingHorizontal="$page" paddingVertical="$2">
      <IconButton
        icon={leading === 'back' ? ChevronLeft : X}
        label={t(`actions.${leading}`)}
        onPress={onLeadingPress}
      />
      <XStack flex={1} justifyContent="center">
        {center}
        {!center && title !== undefined && (
          <AppText role="heading" variant="header" align="center" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </XStack>
      <XStack minWidth="$target" justifyContent="flex-end" gap="$2">
        {trailing}
      </XStack>
    </XStack>
  );
}
