import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListSection } from '@/components/ui/ListSection';
import { ICON_COLORS } from '@/constants/theme';
import { usePreferences } from '@/hooks/usePreferences';
import { ChoiceRow } from './ChoiceRow';

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const { language, theme, setPreferences } = usePreferences((preferences) => preferences);

  return (
    <ListSection title={t('title')}>
      <ChoiceRow
        title={t('language')}
        leading={<IconCircle icon={Languages} color={ICON_COLORS.cyan} />}
        options={['system', 'en', 'ko']}
        value={language}
        getLabel={(option) => t(`languages.${option}`)}
        onChange={(option) => setPreferences({ language: option })}
      />
      <ChoiceRow
        title={t('theme')}
        leading={<IconCircle icon={SunMoon} color={ICON_COLORS.violet} />}
        options={['system', 'light', 'dark']}
        value={theme}
        getLabel={(option) => t(`themes.${option}`)}
        onChange={(option) => setPreferences({ theme: option })}
      />
    </ListSection>
  );
}
