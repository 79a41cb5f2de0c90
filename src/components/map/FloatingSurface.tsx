import { styled, View } from '@tamagui/core';

import { SHADOWS } from '@/constants/theme';

/** Separates a control from the map: by its shadow in the light theme and its border in the dark. */
export const FloatingSurface = styled(View, {
  flexShrink: 1,
  borderWidth: 1,
  borderColor: '$raised',
  borderRadius: '$full',
  backgroundColor: '$card',
  boxShadow: SHADOWS.raised,
});
