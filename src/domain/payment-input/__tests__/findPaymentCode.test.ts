import { buildInvoice } from '../../../../test-support/buildInvoice';
import { findPaymentCode } from '../findPaymentCode';

const INVOICE = buildInvoice();
const INVOICE_LINES = INVOICE.match(/.{1,72}/g);

test.each([
  ["another wallet's URI", `otherwallet:lightning:${INVOICE}`],
  ['JSON', JSON.stringify({ pr: INVOICE })],
  ['a Markdown link', `[pay](lightning:${INVOICE})`],
  ['an HTML-escaped URI', `bitcoin:?label=Cafe&amp;lightning=${INVOICE}`],
  ['a message with wrapped lines', `Pay this\n${INVOICE_LINES.join('\n')}\nThanks`],
  ['a quoted e-mail', `> ${INVOICE_LINES.join('\r\n> ')}`],
])('finds the invoice in %s', (_name, text) => {
  expect(findPaymentCode(text).value.input.invoice.encoded).toBe(INVOICE);
});

test('finds a Lightning address after its label', () => {
  expect(findPaymentCode('Lightning address: Mum@example.com').value.input.address).toBe(
    'mum@example.com',
  );
});

test('takes no code from the path of a web page', () => {
  expect(findPaymentCode(`https://example.com/decode/${INVOICE}`).error).toBe('unrecognized');
});
