const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Printable ASCII and precomposed Hangul syllables, which normalisation leaves unchanged. */
const NORMALIZED_TEXT = /^[ -~\uac00-\ud7a3]*$/;

/** The form in which texts are compared: without case, accents or Unicode composition differences. */
export function foldText(text: string): string {
  if (NORMALIZED_TEXT.test(text)) return text.toLowerCase().trim();
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .trim();
}
