import type { CurrencyCode } from '@daytile/domain/currencies';
import { toMinorUnits } from '@daytile/domain/money';
import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { getBudgetUsage } from '@/utils/budget';

import { BudgetProgress } from './BudgetProgress';
import { useBalanceFormatter } from './useBalanceFormatter';

export interface BudgetRowProps {
  title: string;
  leading: ReactNode;
  limitAmount: string;
  /** In minor units. */
  spent: bigint;
  currency: CurrencyCode;
  color?: string;
  onPress?: () => void;
}

export function BudgetRow({
  title,
  leading,
  limitAmount,
  spent,
  currency,
  color,
  onPress,
}: BudgetRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const formatMinorUnits = useMinorUnitsFormatter(currency);
  const formatBalance = useBalanceFormatter(currency);
  const usage = getBudgetUsage(toMinorUnits(limitAmount, currency), spent);
  const caption = t('spentOf', {
    spent: formatMinorUnits(spent),
    limit: formatMinorUnits(usage.limit),
  });
  const detail = formatBalance(usage);

  const content = (
    <>
      {leading}
      <YStack flex={1}>
        <BudgetProgress
          title={title}
          usage={usage}
          caption={caption}
          detail={detail}
          color={color}
        />
      </YStack>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={`${title}, ${caption}, ${detail}`}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
