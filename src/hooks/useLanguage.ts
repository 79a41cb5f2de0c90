import { createContext, use } from 'react';
import type { Language } from '@/i18n/language';

/** Every tile and row reads the language, and `useTranslation` is slow to mount. */
export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}
