import { createCipheriv } from 'node:crypto';

import { decryptSuccessAction, parseSuccessAction } from '../successAction';

const PREIMAGE = '42'.repeat(32);

function buildAesAction(plaintext: string) {
  const iv = Buffer.alloc(16, 7);
  const cipher = createCipheriv('aes-256-cbc', Buffer.from(PREIMAGE, 'hex'), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]).toString('base64');
  return { tag: 'aes', description: 'Your code', ciphertext, iv: iv.toString('base64') };
}

describe('parseSuccessAction', () => {
  test.each([
    { tag: 'message', message: 'Thank you' },
    { tag: 'url', description: 'Receipt', url: 'https://example.com/receipt/1' },
    buildAesAction('1234'),
  ])('reads the tag $tag', (action) => {
    expect(parseSuccessAction({ ...action, unknownField: 1 })).toEqual({ ok: true, value: action });
  });

  test.each([undefined, null])('reads %s as no action', (action) => {
    expect(parseSuccessAction(action)).toEqual({ ok: true, value: undefined });
  });

  test.each([
    ['a string', 'Thank you', 'invalid_response'],
    [
      'a link into another app',
      { tag: 'url', url: 'lightning:alice@example.com' },
      'invalid_response',
    ],
    ['an http link', { tag: 'url', url: 'http://example.com/' }, 'insecure_url'],
    ['invalid ciphertext', { ...buildAesAction('1234'), ciphertext: '!' }, 'invalid_response'],
    [
      'a short initialization vector',
      { ...buildAesAction('1234'), iv: 'AA==' },
      'invalid_response',
    ],
    ['an unknown tag', { tag: 'video' }, 'unsupported_success_action'],
  ])('refuses %s', (_name, action, error) => {
    expect(parseSuccessAction(action)).toEqual({ ok: false, error });
  });
});

describe('decryptSuccessAction', () => {
  const action = buildAesAction('Door code für Zimmer 12: 4711');

  test('decrypts with the preimage', () => {
    expect(decryptSuccessAction(action, PREIMAGE).value).toBe('Door code für Zimmer 12: 4711');
  });

  test('fails with another preimage', () => {
    expect(decryptSuccessAction(action, '43'.repeat(32)).error).toBe('decryption_failed');
  });
});
