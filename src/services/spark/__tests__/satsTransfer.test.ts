import { convertSatsTransfer } from '../satsTransfer';

const WALLET_KEY = '02aa';

function convertTransfer(fields: object) {
  const transfer = {
    id: 'transfer',
    senderIdentityPublicKey: '02bb',
    totalValue: 1_005,
    ...fields,
  };
  return convertSatsTransfer(transfer, WALLET_KEY, undefined);
}

function convertLightningSend(transferStatus: string, requestFields: object) {
  return convertTransfer({
    type: 'PREIMAGE_SWAP',
    transferDirection: 'OUTGOING',
    status: `TRANSFER_STATUS_${transferStatus}`,
    userRequest: {
      typename: 'LightningSendRequest',
      encodedInvoice: 'unreadable',
      fee: { originalValue: 5, originalUnit: 'SATOSHI' },
      paymentPreimage: null,
      ...requestFields,
    },
  });
}

test.each([
  ['LIGHTNING_PAYMENT_SUCCEEDED', 'SENDER_KEY_TWEAK_PENDING', 'completed'],
  ['LIGHTNING_PAYMENT_FAILED', 'RETURNED', 'failed'],
  ['USER_SWAP_RETURNED', 'SENDER_KEY_TWEAK_PENDING', 'refunding'],
  ['TRANSFER_FAILED', 'SENDER_KEY_TWEAKED', 'completed'],
  ['PREIMAGE_PROVIDING_FAILED', 'SENDER_KEY_TWEAK_PENDING', 'pending'],
  ['FUTURE_VALUE', 'SENDER_KEY_TWEAK_PENDING', 'pending'],
])('a send with request %s and transfer %s is %s', (status, transferStatus, expected) => {
  expect(convertLightningSend(transferStatus, { status }).status).toBe(expected);
});

test.each([
  { originalValue: 5, originalUnit: 'SATOSHI' },
  { originalValue: 4_001, originalUnit: 'MILLISATOSHI' },
])('reads a fee of $originalValue $originalUnit as 5 sats', (fee) => {
  expect(convertLightningSend('COMPLETED', { fee }).feeUnits).toBe(5n);
});

test('does not pass on a null preimage, which the stored format would reject', () => {
  expect(convertLightningSend('COMPLETED', {}).preimage).toBeUndefined();
});

test("counts only the wallet's share of a transfer with several receivers", () => {
  const transfer = convertTransfer({
    transferDirection: 'INCOMING',
    status: 'TRANSFER_STATUS_SENDER_KEY_TWEAKED',
    receivers: [
      {
        identityPublicKey: '02cc',
        amountSats: 1_000,
        status: 'TRANSFER_RECEIVER_STATUS_INITIATED',
      },
      {
        identityPublicKey: WALLET_KEY,
        amountSats: 5,
        status: 'TRANSFER_RECEIVER_STATUS_COMPLETED',
      },
    ],
  });

  expect(transfer).toMatchObject({ totalUnits: 5n, status: 'completed' });
});
