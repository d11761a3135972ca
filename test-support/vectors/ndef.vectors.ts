import { findPaymentText } from '../../src/domain/payment-input/ndef';
import { readVectors } from './readVectors';

test.each(readVectors('ndef.json'))('$id', ({ tag, expected }) => {
  expect(findPaymentText(tag)).toBe(expected);
});
