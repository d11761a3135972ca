import {
  ORCHESTRA_API_KEY,
  ORCHESTRA_HOST,
  ORCHESTRA_URL,
  USDB_TOKEN_IDENTIFIER,
} from '../constants';
import { createTestNetwork } from './createTestNetwork';

const FUNDS = { sats: 100_000n, usdbBaseUnits: 50_000_000n };
const FROM_BITCOIN = { sourceAsset: 'BTC', destinationAsset: 'USDB' };

async function createSwapNetwork() {
  const network = await createTestNetwork(FUNDS);
  const { client, control, wallet } = network;
  let requestCount = 0;

  async function sendRequest(url, headers = {}, body = undefined) {
    const response = await network.fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${ORCHESTRA_API_KEY}`, ...headers },
      body: body && JSON.stringify(body),
    });
    return { httpStatus: response.status, ...(await response.json()) };
  }

  function postJson(path, body, idempotencyKey = String(requestCount++)) {
    return sendRequest(`${ORCHESTRA_URL}${path}`, { 'X-Idempotency-Key': idempotencyKey }, body);
  }

  function requestQuote(fields = {}, idempotencyKey = undefined) {
    const route = {
      sourceChain: 'spark',
      sourceAsset: 'USDB',
      destinationChain: 'spark',
      destinationAsset: 'BTC',
    };
    return postJson(
      '/quote',
      { ...route, amount: '10000000', recipientAddress: wallet, ...fields },
      idempotencyKey,
    );
  }

  return {
    ...network,
    postJson,
    requestQuote,
    requestLightningQuote: (invoice) =>
      requestQuote({
        destinationChain: 'lightning',
        amountMode: 'exact_out',
        amount: '10000',
        recipientAddress: invoice,
        refundAddress: wallet,
      }),
    fundQuote: (quote, tokenAmount = BigInt(quote.amountIn)) =>
      client.transferTokens({
        tokenIdentifier: USDB_TOKEN_IDENTIFIER,
        tokenAmount,
        receiverSparkAddress: quote.depositAddress,
      }),
    getStatus: ({ quoteId, readToken }) =>
      sendRequest(`${ORCHESTRA_URL}/status?quoteId=${quoteId}`, { 'X-Read-Token': readToken }),
    lookUpOperation: (id) =>
      sendRequest(`https://${ORCHESTRA_HOST}/v1/explorer/operations?q=${id}`),
    getBalances: () => control.getBalances({ wallet }),
  };
}

let network;
beforeEach(async () => {
  network = await createSwapNetwork();
});

test('delivers the quoted amount for a deposit that was never submitted', async () => {
  const quote = await network.requestQuote();

  await network.fundQuote(quote);
  network.advanceClock();

  expect(quote).toMatchObject({ estimatedOut: '15369', totalFeeAmount: '10000' });
  expect(await network.getBalances()).toEqual({ sats: 115_369n, usdbBaseUnits: 40_000_000n });
});

test('converts sats to USDB', async () => {
  const quote = await network.requestQuote({ ...FROM_BITCOIN, amount: '100000' });

  await network.client.transfer({
    amountSats: 100_000,
    receiverSparkAddress: quote.depositAddress,
  });
  network.advanceClock();

  expect(await network.getBalances()).toEqual({ sats: 0n, usdbBaseUnits: 114_935_119n });
});

test('status is 404 until a submission creates the order', async () => {
  const quote = await network.requestQuote();
  const sparkTxHash = await network.fundQuote(quote);
  expect(await network.getStatus(quote)).toMatchObject({ httpStatus: 404 });

  const { orderId } = await network.postJson('/submit', { quoteId: quote.quoteId, sparkTxHash });

  expect((await network.getStatus(quote)).order).toMatchObject({
    id: orderId,
    status: 'processing',
  });
});

test('status requires the read token of its quote', async () => {
  const quote = await network.requestQuote();

  const reply = await network.getStatus({ ...quote, readToken: 'another' });

  expect(reply).toMatchObject({ httpStatus: 403, error: { code: 'invalid_read_token' } });
});

test('an idempotency key replays its reply, and conflicts with another body', async () => {
  const quote = await network.requestQuote({}, 'key');

  expect(await network.requestQuote({}, 'key')).toEqual(quote);
  expect(await network.requestQuote({ amount: '2000000' }, 'key')).toMatchObject({
    httpStatus: 409,
  });
});

test.each([
  [{ amount: '799999' }, 'amount_too_small'],
  [{ ...FROM_BITCOIN, amount: '1230' }, 'amount_too_small'],
  [{ amount: '100000000001' }, 'amount_too_large'],
  [{ slippageBps: 9 }, 'invalid_request'],
  [{ amountMode: 'exact_out' }, 'unsupported_amount_mode'],
  [{ destinationAsset: 'USDB' }, 'unsupported_route'],
  [{ recipientAddress: 'sparkrt1' }, 'invalid_address'],
])('refuses a quote with %j as %s', async (fields, code) => {
  expect(await network.requestQuote(fields)).toMatchObject({ httpStatus: 400, error: { code } });
});

test.each([
  [119_000, '15369'],
  [121_000, '9990'],
])('after a price change, a deposit at %i ms delivers %s sats', async (delayMs, amountOut) => {
  const quote = await network.requestQuote();
  await network.control.setPrice({ price: '100000', wallet: network.wallet });
  network.advanceClock(delayMs);

  await network.fundQuote(quote);
  network.advanceClock();

  expect((await network.getStatus(quote)).order).toMatchObject({ amountOut });
});

test('never credits a deposit below the minimum', async () => {
  await network.fundQuote(await network.requestQuote(), 500_000n);
  network.advanceClock();

  expect(await network.getBalances()).toEqual({ ...FUNDS, usdbBaseUnits: 49_500_000n });
});

test('pays a Lightning invoice from USDB', async () => {
  const invoice = await network.control.createInvoice({ amountSats: 10_000n });

  await network.fundQuote(await network.requestLightningQuote(invoice));
  network.advanceClock();

  expect(await network.control.getInvoice({ invoice })).toMatchObject({ paidSats: 10_000n });
  expect(await network.getBalances()).toEqual({ ...FUNDS, usdbBaseUnits: 43_493_487n });
});

test('refunds the deposit when the Lightning payment fails', async () => {
  const invoice = await network.control.createInvoice({ amountSats: 10_000n, outcome: 'fail' });
  const quote = await network.requestLightningQuote(invoice);

  await network.fundQuote(quote);
  network.advanceClock();

  expect((await network.getStatus(quote)).order).toMatchObject({ status: 'refunded' });
  expect(await network.getBalances()).toEqual(FUNDS);
});

test('a swap_refund fault returns the deposit of a conversion', async () => {
  await network.control.injectFault({ wallet: network.wallet, kind: 'swap_refund' });

  await network.fundQuote(await network.requestQuote());
  await network.control.settlePayments();

  expect(await network.getBalances()).toEqual(FUNDS);
});

test('a stalled order resumes when the fault is cleared', async () => {
  const { control, wallet } = network;
  await control.injectFault({ wallet, kind: 'swap_stall' });
  await network.fundQuote(await network.requestQuote());
  network.advanceClock(3_600_000);
  expect(await control.listSwaps({ wallet })).toMatchObject([{ status: 'swapping' }]);

  await control.clearFaults({ wallet });

  expect(await control.listSwaps({ wallet })).toMatchObject([{ status: 'completed' }]);
});

test('the explorer finds an order by either leg, without its addresses', async () => {
  const sourceTxHash = await network.fundQuote(await network.requestQuote());
  network.advanceClock();

  const reply = await network.lookUpOperation(sourceTxHash);

  expect(await network.lookUpOperation(reply.operations[0].operation.sparkTxHash)).toEqual(reply);
  expect(JSON.stringify(reply)).not.toContain('sparkrt1');
});

test('the explorer answers 404 for a transaction of no order', async () => {
  expect(await network.lookUpOperation('00'.repeat(32))).toMatchObject({ httpStatus: 404 });
});

test('a lost response fails the fetch after the request has run', async () => {
  const { control, wallet } = network;
  const quote = await network.requestQuote();
  const sparkTxHash = await network.fundQuote(quote);
  await control.injectFault({ wallet, kind: 'response_lost', operation: 'orchestra.submit' });

  const submission = network.postJson('/submit', { quoteId: quote.quoteId, sparkTxHash });

  await expect(submission).rejects.toThrow('Network request failed');
  expect(await network.getStatus(quote)).toMatchObject({ httpStatus: 200 });
});
