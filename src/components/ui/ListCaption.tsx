import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from './AppText';

export interface ListTitleProps {
  title: string;
  /** Shown at the right of the title. */
  detail?: string;
}

export interface ListFootnoteProps {
  text: string;
}

export function ListTitle({ title, detail }: ListTitleProps): ReactElement {
  return (
    <XStack
      justifyContent="space-between"
      gap="$3"
      paddingHorizontal="$1.5"
      paddingTop="$1"
      paddingBottom="$2"
    >
      <AppText role="heading" variant="captionStrong" color="textMuted" numberOfLines={1}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="captionStrong" color="textMuted" isTabular>
          {detail}
        </AppText>
      )}
    </XStack>
  );
}

export function ListFootnote({ text }: ListFootnoteProps): ReactElement {
  return (
    <YStack paddingHorizontal="$1.5" paddingTop="$2">
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </YStack>
  );
}
