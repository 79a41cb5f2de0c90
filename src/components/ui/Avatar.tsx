import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Ledger } from '@/api/types';
import { AVATAR_COLORS, ICON_COLORS, RADII } from '@/constants/theme';
import { getMemberIndex } from '@/utils/members';
import { AppText } from './AppText';

export interface AvatarProps {
  /** The user's index among its members selects the colour. */
  ledger: Pick<Ledger, 'members'>;
  userId: string;
  /** Null for a deleted account. */
  name: string | null;
  size?: number;
}

export function Avatar({ ledger, userId, name, size = 40 }: AvatarProps): ReactElement {
  const [initial = '?'] = name ?? '';
  const color = name === null ? undefined : AVATAR_COLORS[getMemberIndex(ledger, userId)];
  const fontSize = Math.round(size * 0.42);

  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: RADII.full,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: color ?? ICON_COLORS.gray,
      }}
    >
      <AppText
        color="onFill"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3), letterSpacing: 0 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}
