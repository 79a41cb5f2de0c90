const LANGUAGES = ['en', 'ko'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first supported entry of `languageCodes`, which is in order of preference, else English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
