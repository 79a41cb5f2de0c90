import type { CurrencyCode } from '@daytile/domain/currencies';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ThemeColorName } from '@/constants/theme';
import { useCountUp } from '@/hooks/useCountUp';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatMoneyParts } from '@/utils/format-money';
import { AppText } from './AppText';

export interface AmountProps {
  amount: string;
  currency: CurrencyCode;
  /** Replaces the formatted digits, for a number that is still being typed. */
  digits?: string;
  /** The largest font size. */
  size?: number;
  color?: ThemeColorName;
  signColor?: ThemeColorName;
  align?: 'left' | 'center' | 'right';
  shouldCountUp?: boolean;
  testID?: string;
}

const SIGN_SCALE = 0.6;
const TRACKING_EM = -0.035;
const LINE_HEIGHT_EM = 1.2;

/** Upper bounds of Inter Bold's advance widths. */
const GLYPH_WIDTHS_EM = { digit: 0.65, separator: 0.32, sign: 1.1 };

function estimateWidthEm(prefix: string, digits: string): number {
  const separatorCount = digits.replace(/[^.,'’\s]/g, '').length;
  return (
    prefix.length * GLYPH_WIDTHS_EM.sign * SIGN_SCALE +
    (digits.length - separatorCount) * GLYPH_WIDTHS_EM.digit +
    separatorCount * GLYPH_WIDTHS_EM.separator
  );
}

/** Shrinks to the width of its parent; in a row, wrap it in a view with `flex={1}`. */
export function Amount({
  amount,
  currency,
  digits,
  size = 40,
  color = 'text',
  signColor = 'textMuted',
  align = 'left',
  shouldCountUp = false,
  testID,
}: AmountProps): ReactElement {
  const { separators } = useMoneyFormatter();
  const [width, setWidth] = useState(0);
  const frameAmount = useCountUp(amount, currency, shouldCountUp);
  const parts = formatMoneyParts(frameAmount, currency, separators);
  const shownDigits = digits ?? parts.digits;
  const fittedSize = Math.floor(width / estimateWidthEm(parts.prefix, shownDigits));
  const fontSize = width === 0 ? size : Math.min(size, fittedSize);
  const lineHeight = Math.round(size * LINE_HEIGHT_EM);

  return (
    <View
      style={{ alignSelf: 'stretch', height: lineHeight }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <AppText
        testID={testID}
        weight="bold"
        color={color}
        align={align}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight, letterSpacing: fontSize * TRACKING_EM }}
      >
        <AppText
          weight="bold"
          color={signColor}
          allowFontScaling={false}
          style={{ fontSize: fontSize * SIGN_SCALE, lineHeight, letterSpacing: 1 }}
        >
          {parts.prefix}
        </AppText>
        {shownDigits}
      </AppText>
    </View>
  );
}
