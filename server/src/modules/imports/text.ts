/** `maxLength` counts UTF-16 units, as the field rules do; a split surrogate pair is dropped. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const keptText = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${keptText.trimEnd()}…`;
}

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
export function cleanText(text: string): string {
  return text
    .replace(/[\0\ud800-\udfff]/gu, '')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ')
    .normalize('NFC')
    .trim();
}
