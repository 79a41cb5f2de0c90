import { useThemeName } from '@tamagui/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import type { DatePickerProps } from '@/services/date-picker';

export type SystemPickerProps = Omit<
  DatePickerProps,
  'confirmLabel' | 'cancelLabel' | 'locale' | 'colorScheme'
>;

/** The platform's date or time picker in the app's language and theme, open while mounted. */
export function SystemPicker(pickerProps: SystemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const language = useLanguage();
  const isDark = useThemeName() === 'dark';

  return (
    <DatePicker
      {...pickerProps}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      locale={language}
      colorScheme={isDark ? 'dark' : 'light'}
    />
  );
}
