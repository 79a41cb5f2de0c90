const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** The form in which texts are compared: without case, accents or Unicode composition differences. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .trim();
}
