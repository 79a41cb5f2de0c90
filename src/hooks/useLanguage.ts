import { useTranslation } from 'react-i18next';
import { selectLanguage, type Language } from '@/i18n/language';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return selectLanguage([i18n.language]);
}
