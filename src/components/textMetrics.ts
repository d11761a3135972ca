import { typography, type TextVariant } from '../constants/theme';

/** Advance width of every Space Mono glyph, in both weights. */
const GLYPH_WIDTH_EM = 0.612;
/** Covers renderers that round font sizes or glyph advances up to whole pixels. */
const ROUNDING_MARGIN = 1.04;

export function calculateTextWidth(text: string, variant: TextVariant): number {
  const { fontSize, letterSpacing } = typography[variant];
  return text.length * (fontSize * GLYPH_WIDTH_EM + letterSpacing);
}

/** Returns the factor, at most 1, that fits `textWidth`. An `availableWidth` of 0 is unmeasured. */
export function calculateFitScale(textWidth: number, availableWidth: number): number {
  if (availableWidth === 0) return 1;
  return Math.min(1, availableWidth / (textWidth * ROUNDING_MARGIN));
}
