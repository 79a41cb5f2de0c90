import { styled, View } from '@tamagui/core';

export const Divider = styled(View, { height: 1, backgroundColor: '$border' });
