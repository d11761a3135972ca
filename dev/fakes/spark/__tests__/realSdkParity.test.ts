import {
  SparkRequestError,
  SparkValidationError,
  decodeBech32mTokenIdentifier,
  decodeSparkAddress,
  validateSparkInvoiceSignature,
} from '@buildonspark/spark-sdk';
import { hex } from '@scure/base';
import { mnemonicToSeedSync } from 'bip39';

import { DEMO_PHRASE, DEMO_SPARK_ADDRESS } from '../../../demoWallet';
import { createTestNetwork } from '../../../simulator/__tests__/createTestNetwork';
import { USDB_TOKEN_IDENTIFIER } from '../../../simulator/constants';
import { createSimulator } from '../../../simulator/createSimulator';
import { encodeAddress } from '../../../simulator/spark/address';
import { createFakeSparkSdk } from '../createFakeSparkSdk';

const mnemonicOrSeed = Uint8Array.from(mnemonicToSeedSync(DEMO_PHRASE));

function describeError(error) {
  return {
    name: error.name,
    message: error.message.replace(/clientEnv: .*/, ''),
    context: { ...error.getContext(), clientEnv: undefined },
  };
}

test.each([
  ['MAINNET', 1, 'spark1pgssxxwkchtyw564vp3sqz45yujmlem5leez7q8mc6fpgt4du873aff0pgk2cv'],
  ['REGTEST', 0, DEMO_SPARK_ADDRESS],
])('derives the address of the real SDK on %s', async (network, accountNumber, expected) => {
  const sdk = createFakeSparkSdk(createSimulator());

  const { wallet } = await sdk.initialize({ mnemonicOrSeed, accountNumber, options: { network } });

  expect(encodeAddress(await wallet.getIdentityPublicKey(), network)).toBe(expected);
});

test('sends the simulator only the public identity key', async () => {
  const simulator = createSimulator();
  const fetch = jest.fn(simulator.fetch);

  await createFakeSparkSdk({ ...simulator, fetch }).initialize({ mnemonicOrSeed });

  expect(fetch.mock.calls.map(([, init]) => JSON.parse(init.body))).toEqual([
    { identityKey: decodeSparkAddress(DEMO_SPARK_ADDRESS, 'REGTEST').identityPublicKey },
  ]);
});

test('the real SDK decodes and verifies a token invoice', async () => {
  const { control } = await createTestNetwork();
  const { tokenIdentifier } = decodeBech32mTokenIdentifier(USDB_TOKEN_IDENTIFIER, 'REGTEST');

  const invoice = await control.createSparkInvoice({
    asset: 'usdb',
    amount: 1_500_000n,
    memo: 'Café',
    expirySec: 86_400,
  });

  expect(() => validateSparkInvoiceSignature(invoice)).not.toThrow();
  expect(decodeSparkAddress(invoice, 'REGTEST').sparkInvoiceFields).toMatchObject({
    memo: 'Café',
    expiryTime: new Date('2027-01-02T00:00:00Z'),
    paymentType: {
      type: 'tokens',
      amount: 1_500_000n,
      tokenIdentifier: hex.encode(tokenIdentifier),
    },
  });
});

test('the real SDK decodes and verifies a sats invoice', async () => {
  const { control } = createSimulator();

  const invoice = await control.createSparkInvoice({ asset: 'sats', amount: 2_100n });

  expect(() => validateSparkInvoiceSignature(invoice)).not.toThrow();
  expect(decodeSparkAddress(invoice, 'REGTEST').sparkInvoiceFields.paymentType).toEqual({
    type: 'sats',
    amount: 2_100,
  });
});

test('a validation error matches the class of the real SDK', async () => {
  const { client } = await createTestNetwork({ sats: 5n });
  const expected = new SparkValidationError('Total target amount exceeds available balance', {
    field: 'targetAmounts',
    value: 6,
    expected: 'less than or equal to 5',
  });

  const transfer = client.transfer({ amountSats: 6, receiverSparkAddress: DEMO_SPARK_ADDRESS });

  expect(await transfer.catch(describeError)).toEqual(describeError(expected));
});

test('a request error matches the class of the real SDK', async () => {
  const { client, control, wallet } = await createTestNetwork();
  await control.injectFault({ wallet, kind: 'unreachable' });
  const expected = new SparkRequestError('Failed to execute GraphQL query', {
    method: 'POST',
    error: new TypeError('Network request failed'),
  });

  const request = client.createLightningInvoice({ amountSats: 1 });

  expect(await request.catch(describeError)).toEqual(describeError(expected));
});
