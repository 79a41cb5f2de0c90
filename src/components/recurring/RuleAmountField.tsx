import type { CurrencyCode } from '@daytile/domain/currencies';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountSheet } from '@/components/keypad/AmountSheet';
import { CurrencySheet } from '@/components/pickers/CurrencySheet';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { adaptAmountToCurrency, type RuleFormValues } from '@/utils/rule-form';

import { FieldError } from './FieldError';

export interface RuleAmountFieldProps {
  control: Control<RuleFormValues>;
  ledgerCurrency: CurrencyCode;
}

export function RuleAmountField({ control, ledgerCurrency }: RuleAmountFieldProps): ReactElement {
  const { t } = useTranslation('recurring');
  const { formatMoney } = useMoneyFormatter();
  const [openSheet, setOpenSheet] = useState<'amount' | 'currency' | null>(null);
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: amount, fieldState } = useController({
    control,
    name: 'amount',
    rules: { required: t('form.errors.amountRequired') },
  });
  const shownAmount = amount.value ?? '0';

  function changeCurrency(nextCurrency: CurrencyCode): void {
    amount.onChange(adaptAmountToCurrency(amount.value, nextCurrency));
    currency.onChange(nextCurrency);
  }

  return (
    <YStack gap="$1.5">
      <Card
        flexDirection="row"
        alignItems="center"
        gap="$3"
        paddingVertical="$3"
        borderWidth={1.5}
        borderColor={fieldState.error ? '$danger' : '$card'}
      >
        <Touchable
          label={`${t('form.amount')}, ${formatMoney(shownAmount, currency.value)}`}
          feedback="fade"
          onPress={() => setOpenSheet('amount')}
          style={{ flex: 1 }}
        >
          <AppText variant="captionStrong" color="textMuted">
            {t('form.amount')}
          </AppText>
          <Amount
            amount={shownAmount}
            currency={currency.value}
            color={amount.value === null ? 'textMuted' : 'text'}
          />
        </Touchable>
        <Pill
          hasChevron
          size="small"
          variant="fill"
          text={currency.value}
          label={t('form.currency', { currency: currency.value })}
          onPress={() => setOpenSheet('currency')}
        />
      </Card>
      <FieldError message={fieldState.error?.message} />
      <AmountSheet
        isOpen={openSheet === 'amount'}
        onClose={() => setOpenSheet(null)}
        title={t('form.amount')}
        currency={currency.value}
        value={amount.value}
        onSubmit={amount.onChange}
      />
      <CurrencySheet
        isOpen={openSheet === 'currency'}
        onClose={() => setOpenSheet(null)}
        value={currency.value}
        primaryCurrency={ledgerCurrency}
        onSelect={changeCurrency}
      />
    </YStack>
  );
}
