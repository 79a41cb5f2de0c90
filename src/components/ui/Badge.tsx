import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONE_COLORS, type Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { CONTROL_COLORS } from './control-colors';
import { Icon } from './Icon';

export interface BadgeProps {
  text: string;
  /** `overlay` sits on a photo. */
  tone?: Tone | 'overlay';
  icon?: LucideIcon;
  /** Icon and text without the capsule, for a row's second line. */
  isPlain?: boolean;
}

export function Badge({ text, tone = 'accent', icon, isPlain = false }: BadgeProps): ReactElement {
  const colors = useThemeColors();
  const { foreground, background } =
    tone === 'overlay' ? CONTROL_COLORS.overlay : TONE_COLORS[tone];

  return (
    <View
      style={[styles.badge, !isPlain && [styles.capsule, { backgroundColor: colors[background] }]]}
    >
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <AppText
        variant="caption"
        weight={isPlain ? 'medium' : 'semibold'}
        color={foreground}
        numberOfLines={1}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1, maxWidth: '100%' },
  capsule: { paddingHorizontal: 11, paddingVertical: 6, borderRadius: RADII.full },
});
