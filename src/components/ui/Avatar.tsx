import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AVATAR_COLORS, ICON_COLORS, RADII } from '@/constants/theme';
import { AppText } from './AppText';

export interface AvatarProps {
  /** Selects the colour, so a person looks the same everywhere. */
  userId: string;
  /** Null for a deleted account. */
  name: string | null;
  size?: number;
}

function getAvatarColor(userId: string): string | undefined {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ userId, name, size = 40 }: AvatarProps): ReactElement {
  const [initial = '?'] = name ?? '';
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
        backgroundColor: name === null ? ICON_COLORS.gray : getAvatarColor(userId),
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
