export interface NumberSeparators {
  decimal: string;
  grouping: string;
}

const SEPARATORS = /[.,'\u2019\s]/g;

/** `Intl.NumberFormat` is slow to construct, and every component that shows an amount asks. */
const separatorsByLanguageTag = new Map<string, NumberSeparators>();

function formatSampleNumber(languageTag: string): string {
  try {
    return new Intl.NumberFormat(languageTag).format(12_345.6);
  } catch {
    return '';
  }
}

/** They are read from a formatted number, because Hermes has no `formatToParts` on iOS. */
function readNumberSeparators(languageTag: string): NumberSeparators {
  const [grouping, decimal] = formatSampleNumber(languageTag).match(SEPARATORS) ?? [];
  return grouping && decimal ? { decimal, grouping } : { decimal: '.', grouping: ',' };
}

/** Returns the separators that `languageTag` uses with Latin digits; English for an invalid tag. */
export function getNumberSeparators(languageTag: string): NumberSeparators {
  const separators = separatorsByLanguageTag.get(languageTag) ?? readNumberSeparators(languageTag);
  separatorsByLanguageTag.set(languageTag, separators);
  return separators;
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
