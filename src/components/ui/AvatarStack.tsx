import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import type { Ledger } from '@/api/types';
import { listActiveMembers } from '@/utils/members';
import { Avatar } from './Avatar';

export interface AvatarStackProps {
  ledger: Pick<Ledger, 'members'>;
  maxCount?: number;
  size?: number;
}

const RING_WIDTH = 1.5;

export function AvatarStack({ ledger, maxCount = 3, size = 26 }: AvatarStackProps): ReactElement {
  return (
    <XStack>
      {listActiveMembers(ledger)
        .slice(0, maxCount)
        .map(({ userId, displayName }, index) => (
          <View
            key={userId}
            marginLeft={index === 0 ? 0 : -size * 0.28}
            padding={RING_WIDTH}
            borderRadius="$full"
            backgroundColor="$card"
          >
            <Avatar ledger={ledger} userId={userId} name={displayName} size={size} />
          </View>
        ))}
    </XStack>
  );
}
