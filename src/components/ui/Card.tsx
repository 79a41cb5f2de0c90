import { styled, YStack } from 'tamagui';

export const Card = styled(YStack, {
  backgroundColor: '$card',
  borderRadius: '$panel',
  padding: '$4',
});
