import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADII, type ThemeColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accentFill', foreground: 'onFill' },
  secondary: { background: 'accentSubtle', foreground: 'onAccentSubtle' },
  neutral: { background: 'border', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'accent' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  dangerPlain: { background: 'card', foreground: 'danger' },
} satisfies Record<string, { background: ThemeColorName; foreground: ThemeColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={foreground} />}
      <AppText
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  regular: { minHeight: 52, paddingHorizontal: 20 },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16 },
});
