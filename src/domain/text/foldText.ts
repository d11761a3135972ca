const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Phone keyboards type these in place of `'`. */
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;

/** Returns `text` in a form for comparison: lower case, without accents or typographic variants. */
export function foldText(text: string): string {
  // Normalization is slow on Hermes, and a search folds every row.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();
}
