import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from '@daytile/domain/currencies';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { usePreferences } from '@/hooks/usePreferences';

export interface CurrencySheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  value: CurrencyCode;
  /** Listed first, such as the ledger's currency; `value` by default. */
  primaryCurrency?: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
}

export function CurrencySheet({
  isOpen,
  onClose,
  title,
  value,
  primaryCurrency = value,
  onSelect,
}: CurrencySheetProps): ReactElement {
  const { t } = useTranslation('entry');
  const recentCurrencies = usePreferences((state) => state.recentCurrencies);
  const addRecentCurrency = usePreferences((state) => state.addRecentCurrency);
  const currencies = [...new Set([primaryCurrency, value, ...recentCurrencies, ...CURRENCY_CODES])];

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title ?? t('currency.title')}
      value={value}
      options={currencies.map((currency) => ({
        value: currency,
        label: currency,
        description: t(`currency.names.${currency}`),
        leading: (
          <YStack
            aria-hidden
            width="$10"
            height="$10"
            alignItems="center"
            justifyContent="center"
            borderRadius="$full"
            backgroundColor="$fill"
          >
            <AppText variant="captionStrong" allowFontScaling={false}>
              {CURRENCIES[currency].symbol}
            </AppText>
          </YStack>
        ),
      }))}
      onSelect={(currency) => {
        addRecentCurrency(currency);
        onSelect(currency);
      }}
    />
  );
}
