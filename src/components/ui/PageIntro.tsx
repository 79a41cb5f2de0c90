import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from './AppText';

export interface PageIntroProps {
  title: string;
  message: string;
}

export function PageIntro({ title, message }: PageIntroProps): ReactElement {
  return (
    <YStack gap="$1.5" paddingHorizontal="$1" paddingVertical="$2">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </YStack>
  );
}
