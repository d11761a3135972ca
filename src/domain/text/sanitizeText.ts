const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f]/g;
const BIDIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ZERO_WIDTH_CHARACTERS = /[\u00ad\u200b\u2060-\u2064\u206a-\u206f\ufeff\ufff9-\ufffb]/g;
/** Invisible, but emoji sequences and Persian and Indic words need them. */
const JOINERS_AND_VARIATION_SELECTORS = /\u200c|\u200d|[\ufe00-\ufe0f]/g;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
/** A flag, or a character with its modifiers and joined characters. Hermes has no `Intl.Segmenter`. */
const GRAPHEMES =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\u0300-\u036f]|\u20e3|\ufe0f|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d.)*/gu;

function removeControlCharacters(text: string): string {
  return text
    .replace(SURROGATES, '$1')
    .replace(CONTROL_CHARACTERS, '')
    .replace(BIDIRECTIONAL_CONTROLS, '')
    .replace(ZERO_WIDTH_CHARACTERS, '');
}

function truncateText(text: string, maxLength: number): string {
  let truncated = '';
  for (const [grapheme] of text.matchAll(GRAPHEMES)) {
    if (truncated.length + grapheme.length > maxLength) break;
    truncated += grapheme;
  }
  return truncated.trimEnd();
}

/**
 * Returns foreign `text` as one line that cannot reorder or hide the text around it.
 * `maxLength` counts UTF-16 code units, as `String.length` does.
 */
export function sanitizeText(text: string, maxLength = Infinity): string {
  const line = removeControlCharacters(text).replace(/\s+/g, ' ').trim();
  return line.length > maxLength ? truncateText(line, maxLength) : line;
}

/** Removes the invisible characters that copying adds to codes, numbers and words. Keeps whitespace. */
export function removeInvisibleCharacters(text: string): string {
  return removeControlCharacters(text).replace(JOINERS_AND_VARIATION_SELECTORS, '');
}
