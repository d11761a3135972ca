import { parsePaymentInput } from '../../src/domain/payment-input/parsePaymentInput';
import { readVectors, VECTOR_CONTEXT } from './readVectors';

function describeInput(text: string) {
  const result = parsePaymentInput(text, VECTOR_CONTEXT);
  if (!result.ok) return { error: result.error };
  const input = result.value;
  return input.kind === 'bolt11'
    ? { kind: input.kind, amountMsat: input.invoice.amountMsat?.toString() ?? null }
    : input;
}

test.each(readVectors('payment-inputs.json'))('$id', ({ input, expected }) => {
  expect(describeInput(input)).toMatchObject(expected);
});
