import { XStack, YStack } from '@tamagui/stacks';
import { Children, type ReactElement, type ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

export interface ListSectionProps {
  title?: string;
  /** Shown at the right of the title. */
  detail?: string;
  footnote?: string;
  /** One row per child. */
  children: ReactNode;
}

export function ListSection({ title, detail, footnote, children }: ListSectionProps): ReactElement {
  return (
    <YStack gap="$2">
      {title !== undefined && (
        <XStack justifyContent="space-between" gap="$3" paddingHorizontal="$1.5" paddingTop="$1">
          <AppText role="heading" variant="captionStrong" color="textMuted" numberOfLines={1}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="captionStrong" color="textMuted" isTabular>
              {detail}
            </AppText>
          )}
        </XStack>
      )}
      <Card padding={0} overflow="hidden">
        <YStack marginTop={-1}>
          {Children.map(
            children,
            (row) =>
              row && (
                <>
                  <Divider marginHorizontal="$3.5" />
                  {row}
                </>
              ),
          )}
        </YStack>
      </Card>
      {footnote !== undefined && (
        <YStack paddingHorizontal="$1.5">
          <AppText variant="caption" color="textMuted">
            {footnote}
          </AppText>
        </YStack>
      )}
    </YStack>
  );
}
