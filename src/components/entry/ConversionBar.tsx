import { convertAmount } from '@daytile/domain/money';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { YStack } from 'tamagui';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, RADII } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { EntryModel, EntryRate } from '@/hooks/useEntryModel';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useRateEquation } from '@/hooks/useRateEquation';
import { useThemeColors } from '@/hooks/useThemeColors';
import { selectAmount } from '@/stores/entryFormStore';

import { RateSheet } from './RateSheet';

export interface ConversionBarProps {
  model: EntryModel;
}

export function ConversionBar({
  model: { store, draft, ledger, rate },
}: ConversionBarProps): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const colors = useThemeColors();
  const { formatMoney } = useMoneyFormatter();
  const { formatDate } = useDateFormatter();
  const formatEquation = useRateEquation();
  const amount = useStore(store, selectAmount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeRate(knownRate: EntryRate): string {
    const origin =
      knownRate.origin === 'server'
        ? formatDate(knownRate.fetchedAt, 'fullShort')
        : t(`rate.${knownRate.origin}`);
    return `${formatEquation(knownRate.rate, draft.currency, ledger.currency)} · ${origin}`;
  }

  const title = rate
    ? formatMoney(convertAmount(amount, rate.rate, ledger.currency), ledger.currency)
    : t('common:expense.ratePending');
  const caption = rate ? describeRate(rate) : t('rate.pendingHint');

  return (
    <>
      <Touchable
        label={t('rate.change', { summary: `${title}, ${caption}` })}
        feedback="fade"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.bar, { backgroundColor: rate ? colors.card : colors.warningSubtle }]}
      >
        <Icon icon={rate ? ArrowRightLeft : Clock} size={18} color={rate ? 'accent' : 'warning'} />
        <YStack flex={1}>
          <AppText variant="label" isTabular numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {title}
          </AppText>
          <AppText
            variant="micro"
            weight="medium"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {caption}
          </AppText>
        </YStack>
        <Icon icon={Pencil} size={15} color="textMuted" />
      </Touchable>
      <RateSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        amount={amount}
        from={draft.currency}
        to={ledger.currency}
        rate={rate?.rate ?? null}
        onSubmit={(typedRate) => store.getState().updateDraft({ typedRate })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
  },
});
