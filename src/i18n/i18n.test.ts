import { selectLanguage } from './language';
import { en } from './locales/en';
import { ko } from './locales/ko';

function listPlaceholders(resource: object | string, path: string): string[] {
  if (typeof resource === 'string') {
    return [...new Set(resource.match(/{{\w+/g))].map((placeholder) => `${path} ${placeholder}`);
  }
  return Object.entries(resource).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
}

test('Korean texts use only placeholders that a form of the English text has', () => {
  const removePluralSuffix = (entry: string): string => entry.replace(/_(one|other) /, ' ');
  const englishPlaceholders = new Set(listPlaceholders(en, '').map(removePluralSuffix));

  const koreanPlaceholders = listPlaceholders(ko, '').map(removePluralSuffix);

  expect(koreanPlaceholders.filter((entry) => !englishPlaceholders.has(entry))).toEqual([]);
});

test('selects the first supported language in order of preference', () => {
  expect(selectLanguage(['system', 'de', 'ko', 'en'])).toBe('ko');
});

test('falls back to English when no language is supported', () => {
  expect(selectLanguage(['de', null])).toBe('en');
});
