import { styled, View } from 'tamagui';

export const Divider = styled(View, { height: 1, backgroundColor: '$border' });
