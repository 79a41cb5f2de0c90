/** Leading apostrophes are part of the pattern, which makes the escape reversible. */
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** A leading apostrophe stops a spreadsheet from running the text as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
