import { INVITE_CODE_LENGTH } from '@daytile/domain/invites';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';

export interface CodeBoxesProps {
  code: string;
  backgroundColor: '$card' | '$fill';
  /** The box that shows the caret. */
  activeIndex?: number;
  isInvalid?: boolean;
}

export function CodeBoxes({
  code,
  backgroundColor,
  activeIndex,
  isInvalid = false,
}: CodeBoxesProps): ReactElement {
  const inactiveBorderColor = isInvalid ? '$danger' : backgroundColor;

  return (
    <XStack aria-hidden justifyContent="center" gap="$1.5">
      {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
        <YStack
          key={index}
          flex={1}
          maxWidth={52}
          height={60}
          alignItems="center"
          justifyContent="center"
          marginLeft={index === INVITE_CODE_LENGTH / 2 ? '$2' : 0}
          borderRadius="$thumbnail"
          borderWidth={2}
          borderColor={index === activeIndex ? '$accent' : inactiveBorderColor}
          backgroundColor={backgroundColor}
        >
          <AppText variant="title" isTabular>
            {code[index]}
          </AppText>
        </YStack>
      ))}
    </XStack>
  );
}
