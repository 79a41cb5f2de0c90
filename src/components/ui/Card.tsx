import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

export const Card = styled(YStack, {
  backgroundColor: '$card',
  borderRadius: '$panel',
  padding: '$4',
});
