import type { CurrencyCode } from '@daytile/domain/currencies';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { evaluateExpression, formatExpression, parseTerms } from '@/utils/keypad';

export interface KeypadAmountProps {
  expression: string;
  currency: CurrencyCode;
  size: number;
  align: 'center' | 'right';
}

const CALCULATION_GAP_RATIO = 0.18;

/** One operand is shown as typed; a calculation is shown above its result. */
export function KeypadAmount({
  expression,
  currency,
  size,
  align,
}: KeypadAmountProps): ReactElement {
  const { separators } = useMoneyFormatter();
  const isCalculation = parseTerms(expression).length > 1;
  const typedText = formatExpression(expression || '0', separators);
  return (
    <View accessible aria-live="polite" style={{ alignSelf: 'stretch' }}>
      {isCalculation && (
        <AppText
          variant="caption"
          color="textMuted"
          align={align}
          numberOfLines={1}
          ellipsizeMode="head"
          allowFontScaling={false}
          style={{ position: 'absolute', left: 0, right: 0, top: -6 }}
        >
          {typedText}
        </AppText>
      )}
      <View style={{ paddingTop: size * CALCULATION_GAP_RATIO }}>
        <Amount
          testID="typed-amount"
          amount={evaluateExpression(expression, currency)}
          currency={currency}
          digits={isCalculation ? undefined : typedText}
          color={expression === '' ? 'textMuted' : 'text'}
          size={size}
          align={align}
        />
      </View>
    </View>
  );
}
