import { string } from 'yup';

import { removeInvisibleCharacters } from '../text/sanitizeText';

export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 32;

const SUFFIX_DIGIT_COUNTS = [1, 2, 3, 4, 5];

/** Reduces `Name`, `@name`, `name@domain` or `lightning:name@domain` to `name`. */
export function normalizeUsername(text: string): string {
  return removeInvisibleCharacters(text)
    .trim()
    .toLowerCase()
    .replace(/^(lightning:|@)/, '')
    .replace(/@[^@]*$/, '')
    .trim();
}

/** The same rules as the backend's `Username`. Validation casts with `normalizeUsername` first. */
export const usernameSchema = string()
  .defined()
  .transform(normalizeUsername)
  .matches(/^\S*$/, "A name can't have spaces. Use a dot or an underscore.")
  .matches(/^[a-z0-9._]*$/, 'Use only a to z, digits, dots and underscores.')
  .min(MIN_USERNAME_LENGTH, `Use at least ${MIN_USERNAME_LENGTH} characters.`)
  .max(MAX_USERNAME_LENGTH, `Use at most ${MAX_USERNAME_LENGTH} characters.`);

/** Returns valid names that add random digits to `username`, shortest first. */
export function buildUsernameCandidates(username: string, getRandom: () => number): string[] {
  const candidates = SUFFIX_DIGIT_COUNTS.map((digitCount) => {
    const minSuffix = 10 ** (digitCount - 1);
    const suffix = minSuffix + Math.floor(getRandom() * 9 * minSuffix);
    return `${username.slice(0, MAX_USERNAME_LENGTH - digitCount)}${suffix}`;
  });
  return [...new Set(candidates)];
}
