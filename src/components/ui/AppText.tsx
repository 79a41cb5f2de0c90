import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ThemeColorName } from '@/constants/theme';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeightName,
  type TextVariant,
} from '@/constants/typography';
import { useThemeColors } from '@/hooks/useThemeColors';
import { Announcement } from './Announcement';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ThemeColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
  flex?: number;
  /** Digits of equal width, for amounts in a list. */
  isTabular?: boolean;
  /** Screen readers speak each change of a string child; with the `alert` role, its first value too. */
  'aria-live'?: 'polite';
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  flex,
  isTabular = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        flex === undefined ? { flexShrink: 1 } : { flex },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    >
      {children}
      {textProps['aria-live'] && typeof children === 'string' && (
        <Announcement text={children} isSpokenOnMount={textProps.role === 'alert'} />
      )}
    </Text>
  );
}
