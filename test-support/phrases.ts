/** Public BIP-39 test vectors. */
export const PHRASE = 'legal winner thank year wave sausage worth useful legal winner thank yellow';
export const OTHER_PHRASE =
  'letter advice cage absurd amount doctor acoustic avoid letter advice cage above';

export const BAD_CHECKSUM_PHRASE = PHRASE.replace('yellow', 'year');

export const EIGHT_LETTER_PHRASE =
  'abstract accident acoustic announce artefact attitude bachelor broccoli business category champion champion';
