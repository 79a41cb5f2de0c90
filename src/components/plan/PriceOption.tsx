import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { PaidPlan, Price } from '@/services/billing';
import { applyDiscount } from '@/utils/discount';

export interface PriceOptionProps {
  plan: PaidPlan;
  price: Price;
  discountPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PriceOption({
  plan,
  price,
  discountPercent,
  isSelected,
  onSelect,
}: PriceOptionProps): ReactElement {
  const { t } = useTranslation('plan');
  const colors = useThemeColors();
  const { formatMoney } = useMoneyFormatter();
  const { amount, currency } = applyDiscount(price, discountPercent);
  const discountText = discountPercent > 0 ? t('discount', { percent: discountPercent }) : null;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[t(`names.${plan}`), formatMoney(amount, currency), t(`periods.${plan}`), discountText]
        .filter(Boolean)
        .join(', ')}
      onPress={onSelect}
      style={[
        styles.option,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.accent : colors.card },
      ]}
    >
      <XStack justifyContent="space-between" flexWrap="wrap" columnGap="$1">
        <AppText variant="captionStrong" color="textMuted">
          {t(`names.${plan}`)}
        </AppText>
        {discountText && (
          <AppText variant="captionStrong" color="accent">
            {discountText}
          </AppText>
        )}
      </XStack>
      <Amount amount={amount} currency={currency} size={26} />
      <AppText variant="caption" color="textMuted">
        {discountText && (
          <AppText variant="caption" color="textMuted" style={styles.fullPrice}>
            {formatMoney(price.amount, currency)}
          </AppText>
        )}
        {discountText && ' '}
        {t(`periods.${plan}`)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, padding: 12, borderWidth: 2, borderRadius: RADII.card },
  fullPrice: { textDecorationLine: 'line-through' },
});
