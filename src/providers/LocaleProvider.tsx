import { useLocales } from 'expo-localization';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LanguageContext } from '@/hooks/useLanguage';
import { NumberSeparatorsContext } from '@/hooks/useMoneyFormatter';
import { usePreferences } from '@/hooks/usePreferences';
import { i18n } from '@/i18n/i18n';
import { selectLanguage } from '@/i18n/language';
import { DEFAULT_SEPARATORS } from '@/utils/format-money';

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const preferredLanguage = usePreferences((preferences) => preferences.language);
  const locales = useLocales();
  const language = selectLanguage([
    preferredLanguage,
    ...locales.map((locale) => locale.languageCode),
  ]);
  const decimal = locales[0].decimalSeparator ?? DEFAULT_SEPARATORS.decimal;
  const group = locales[0].digitGroupingSeparator ?? DEFAULT_SEPARATORS.group;
  const separators = useMemo(() => ({ decimal, group }), [decimal, group]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>
        <NumberSeparatorsContext value={separators}>{children}</NumberSeparatorsContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
