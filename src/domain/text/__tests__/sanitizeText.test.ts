import fc from 'fast-check';

import { removeInvisibleCharacters, sanitizeText } from '../sanitizeText';

const FAMILY_EMOJI = '👩\u200d👩\u200d👧';

describe('sanitizeText', () => {
  test.each([
    ['a right-to-left override', 'Refund \u202e001$', 'Refund 001$'],
    ['directional isolates and marks', '\u2067Shop\u2069\u200f\u061c', 'Shop'],
    ['control characters', 'Sh\u0000o\u001bp\u009b', 'Shop'],
    ['zero-width characters', 'S\u200bh\u2060op\ufeff', 'Shop'],
    ['unpaired surrogates', '\udc00Shop\ud83d', 'Shop'],
    ['line breaks and padding', ' Coffee\r\n\n\tFee:   $0\u2028', 'Coffee Fee: $0'],
  ])('removes %s', (_name, text, expected) => {
    expect(sanitizeText(text)).toBe(expected);
  });

  test.each([FAMILY_EMOJI, '❤\ufe0f 👍🏽 🇸🇻', 'שלום עולם', 'می\u200cخواهم', 'ナンセンス 1杯'])(
    'keeps %s',
    (text) => {
      expect(sanitizeText(text)).toBe(text);
    },
  );

  test('truncates to maxLength', () => {
    expect(sanitizeText('Coffee and cake', 10)).toBe('Coffee and');
  });

  test.each([FAMILY_EMOJI, '👍🏽', '🇸🇻'])('does not truncate inside %s', (emoji) => {
    expect(sanitizeText(`Hi ${emoji}`, 6)).toBe('Hi');
  });

  test('returns bounded text that a second pass leaves unchanged', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), fc.nat(20), (text, maxLength) => {
      const sanitized = sanitizeText(text, maxLength);

      expect(sanitized.length).toBeLessThanOrEqual(maxLength);
      expect(sanitizeText(sanitized, maxLength)).toBe(sanitized);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('removeInvisibleCharacters', () => {
  test('removes joiners and variation selectors but keeps whitespace', () => {
    expect(removeInvisibleCharacters('⚡\ufe0fa\u200d\u202a\n b')).toBe('⚡a\n b');
  });
});
