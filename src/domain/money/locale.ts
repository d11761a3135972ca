export interface NumberSeparators {
  decimal: string;
  grouping: string;
}

const SEPARATORS = /[.,'\u2019\s]/g;

function formatSampleNumber(languageTag: string): string {
  try {
    return new Intl.NumberFormat(languageTag).format(12_345.6);
  } catch {
    return '';
  }
}

/**
 * Returns the separators that `languageTag` uses with Latin digits; the English ones for an invalid
 * tag. They are read from a formatted number, because Hermes has no `formatToParts` on iOS.
 */
export function getNumberSeparators(languageTag: string): NumberSeparators {
  const [grouping, decimal] = formatSampleNumber(languageTag).match(SEPARATORS) ?? [];
  return grouping && decimal ? { decimal, grouping } : { decimal: '.', grouping: ',' };
}

/** Rewrites an unsigned machine decimal, such as `1234.5`, with `separators`. */
export function localizeDecimal(decimalText: string, separators: NumberSeparators): string {
  const pointIndex = decimalText.indexOf('.');
  let groupEnd = pointIndex === -1 ? decimalText.length : pointIndex;
  let suffix = decimalText.slice(groupEnd).replace('.', separators.decimal);
  for (; groupEnd > 3; groupEnd -= 3) {
    suffix = separators.grouping + decimalText.slice(groupEnd - 3, groupEnd) + suffix;
  }
  return decimalText.slice(0, groupEnd) + suffix;
}
