import { readLimitedText } from '../readLimitedText';

test('reads a body of exactly maxBytes', async () => {
  expect(await readLimitedText(new Response('12345'), 5)).toBe('12345');
});

test('reads a missing body as empty', async () => {
  expect(await readLimitedText(new Response(null, { status: 204 }), 5)).toBe('');
});

test('decodes a character that is split across chunks', async () => {
  const chunks = Array.from(new TextEncoder().encode('é⚡'), (byte) => Uint8Array.of(byte));

  expect(await readLimitedText(new Response(ReadableStream.from(chunks)), 5)).toBe('é⚡');
});

test('cancels an endless body once it exceeds maxBytes', async () => {
  const cancel = jest.fn();
  const body = new ReadableStream({
    pull: (controller) => controller.enqueue(new Uint8Array(100)),
    cancel,
  });

  expect(await readLimitedText(new Response(body), 1_000)).toBeNull();
  expect(cancel).toHaveBeenCalled();
});
