import { buildInvoice } from '../../../../test-support/buildInvoice';
import { parseInvoiceResponse } from '../parseInvoiceResponse';

function parseBody(body) {
  return parseInvoiceResponse(body, 21_000n, { network: 'regtest', nowMs: Date.now() });
}

test('accepts an invoice whatever its description hash', () => {
  const pr = buildInvoice({ descriptionHash: '00'.repeat(32) });

  expect(parseBody({ pr }).value.invoice.encoded).toBe(pr);
});

test.each([
  ['missing', undefined],
  ['truncated', buildInvoice().slice(0, -1)],
  ['oversized', buildInvoice().padEnd(10_000)],
])('refuses an invoice that is %s', (_name, pr) => {
  expect(parseBody({ pr }).error).toBe('invalid_response');
});

test('refuses an invoice whose success action cannot be shown', () => {
  const body = { pr: buildInvoice(), successAction: { tag: 'video' } };

  expect(parseBody(body).error).toBe('unsupported_success_action');
});
