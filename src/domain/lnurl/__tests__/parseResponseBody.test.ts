import { parseResponseBody } from '../parseResponseBody';

test.each(['', '<html>', 'null', '[]', '"text"'])('refuses the body %j', (text) => {
  expect(parseResponseBody(text).error).toEqual({ code: 'invalid_response' });
});

test('reports a lower-case error status that has no reason', () => {
  expect(parseResponseBody('{"status":"error"}').error).toEqual({ code: 'service_error' });
});

test('sanitizes and bounds the reason', () => {
  const text = JSON.stringify({ status: 'ERROR', reason: `\u202e${'x'.repeat(10_000)}` });

  expect(parseResponseBody(text).error.reason).toBe('x'.repeat(640));
});
