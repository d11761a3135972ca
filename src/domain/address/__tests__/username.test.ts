import { buildUsernameCandidates, usernameSchema } from '../username';

describe('usernameSchema', () => {
  test.each([
    'sample_user',
    'Sample_USER',
    ' sample_user\n',
    '\u200bsample_user\u00a0',
    '@sample_user',
    'sample_user@',
    'sample_user@twofold.example',
    'sample_user @twofold.example',
    'LIGHTNING:sample_user@twofold.example',
  ])('reads %j as sample_user', (text) => {
    expect(usernameSchema.validateSync(text)).toBe('sample_user');
  });

  test.each(['a.1', 'a'.repeat(32)])('accepts %s, at the limit of its length', (username) => {
    expect(usernameSchema.validateSync(username)).toBe(username);
  });

  test.each([
    ['', 'at least 3'],
    ['ab@twofold.example', 'at least 3'],
    ['a'.repeat(33), 'at most 32'],
    ['sample user', "can't have spaces"],
    ['sample-user', 'Use only a to z'],
    ['zoë', 'Use only a to z'],
    ['s\u0430mple', 'Use only a to z'],
    ['sample@user@twofold.example', 'Use only a to z'],
  ])('rejects %j with "%s"', (text, message) => {
    expect(() => usernameSchema.validateSync(text)).toThrow(message);
  });
});

describe('buildUsernameCandidates', () => {
  test.each([
    [0, ['sam1', 'sam10', 'sam100', 'sam1000', 'sam10000']],
    [0.999_999, ['sam9', 'sam99', 'sam999', 'sam9999', 'sam99999']],
  ])('adds one to five digits for random=%d', (random, expected) => {
    expect(buildUsernameCandidates('sam', () => random)).toEqual(expected);
  });

  test('shortens a name of the maximum length, so that every candidate is valid', () => {
    const candidates = buildUsernameCandidates('a'.repeat(32), Math.random);

    expect(candidates.filter((candidate) => usernameSchema.isValidSync(candidate))).toHaveLength(5);
  });

  test('returns a repeated candidate once', () => {
    const username = '9'.repeat(32);

    expect(buildUsernameCandidates(username, () => 0.999_999)).toEqual([username]);
  });
});
