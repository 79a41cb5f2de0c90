import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useServices } from '@/hooks/useServices';
import type { SuggestedAmount } from '@/utils/suggestions';

export interface AmountChipsProps {
  amounts: SuggestedAmount[];
  onSelect: (amount: SuggestedAmount) => void;
}

export function AmountChips({ amounts, onSelect }: AmountChipsProps): ReactElement {
  const { t } = useTranslation('entry');
  const { formatMoney } = useMoneyFormatter();
  const { haptics } = useServices();
  return (
    <Animated.View entering={FadeIn}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, alignItems: 'center', gap: 6 }}
      >
        <AppText variant="caption" weight="medium" color="textMuted" style={{ flexGrow: 1 }}>
          {t('suggestion.label')}
        </AppText>
        {amounts.map((suggested) => {
          const amount = formatMoney(suggested.amount, suggested.currency);
          return (
            <Pill
              key={amount}
              size="small"
              variant="subtle"
              text={amount}
              label={t('suggestion.amount', { amount })}
              onPress={() => {
                haptics.play('selection');
                onSelect(suggested);
              }}
            />
          );
        })}
      </ScrollView>
    </Animated.View>
  );
}
