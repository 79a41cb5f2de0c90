import { styled, YStack } from 'tamagui';

export const Card = styled(YStack, {
  backgroundColor: '$card',
  borderRadius: '$card',
  padding: '$4',
});
