import { DEMO_PHRASE } from '../dev/demoWallet';

/** Public BIP-39 test vectors. */
export const PHRASE = DEMO_PHRASE;
export const OTHER_PHRASE =
  'letter advice cage absurd amount doctor acoustic avoid letter advice cage above';

export const WORDS = PHRASE.split(' ');
export const OTHER_WORDS = OTHER_PHRASE.split(' ');

export const BAD_CHECKSUM_PHRASE = PHRASE.replace('yellow', 'year');

export const EIGHT_LETTER_PHRASE =
  'abstract accident acoustic announce artefact attitude bachelor broccoli business category champion champion';
