import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';

export interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <XStack alignItems="center" gap="$3" minHeight={60} paddingHorizontal="$page">
      <AppText role="heading" variant="title" numberOfLines={1} style={{ flexShrink: 0 }}>
        {title}
      </AppText>
      <XStack flex={1} justifyContent="flex-end" gap="$2">
        {trailing}
      </XStack>
    </XStack>
  );
}
