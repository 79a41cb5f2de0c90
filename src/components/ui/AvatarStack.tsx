import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Avatar } from './Avatar';

export interface AvatarStackProps {
  members: readonly { userId: string; displayName: string | null }[];
  size?: number;
}

const MAX_AVATAR_COUNT = 3;
const RING_WIDTH = 1.5;

export function AvatarStack({ members, size = 26 }: AvatarStackProps): ReactElement {
  return (
    <XStack>
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }, index) => (
        <View
          key={userId}
          marginLeft={index === 0 ? 0 : -size * 0.28}
          padding={RING_WIDTH}
          borderRadius="$full"
          backgroundColor="$card"
        >
          <Avatar userId={userId} name={displayName} size={size} />
        </View>
      ))}
    </XStack>
  );
}
