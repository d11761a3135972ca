import { bytesToNumberBE } from '@noble/curves/utils';
import { hex } from '@scure/base';

import { UNRELATED_TOKEN_IDENTIFIER, USDB_TOKEN_IDENTIFIER } from '../constants';
import { createTestNetwork } from './createTestNetwork';

function listOutputAmounts({ tokenTransactionsWithStatus }) {
  return tokenTransactionsWithStatus.map(({ tokenTransaction }) =>
    tokenTransaction.tokenOutputs.map(({ tokenAmount }) => bytesToNumberBE(tokenAmount)),
  );
}

/** A receipt's second output is the sender's change. */
function listReceivedAmounts(response) {
  return listOutputAmounts(response).map(([received]) => received);
}

async function createTokenHistory(receiptCount) {
  const network = await createTestNetwork();
  const { client, control, wallet } = network;
  for (let amount = 1n; amount <= receiptCount; amount += 1n) {
    await control.fundWallet({ wallet, usdbBaseUnits: amount });
  }
  const queryPage = (params = {}) =>
    client.queryTokenTransactionsWithFilters({ sparkAddresses: [wallet], ...params });
  return { ...network, queryPage };
}

describe('sats', () => {
  test('a send is absent from history at first', async () => {
    const { client, control, advanceClock } = await createTestNetwork({ sats: 100n });
    const receiverSparkAddress = await control.createSparkAddress();

    const { id } = await client.transfer({ amountSats: 40, receiverSparkAddress });

    expect(await client.getTransfer(id)).toBeUndefined();
    advanceClock();
    expect(await client.getTransfer(id)).toMatchObject({ totalValue: 40 });
  });

  test('a transfer completes only when its receiver is online', async () => {
    const { client, connectWallet, advanceClock } = await createTestNetwork({ sats: 100n });
    const receiver = await connectWallet();
    const { id } = await client.transfer({ amountSats: 40, receiverSparkAddress: receiver.wallet });
    advanceClock();
    expect((await client.getTransfer(id)).status).toBe('TRANSFER_STATUS_SENDER_KEY_TWEAKED');

    await receiver.client.getBalance();

    expect((await client.getTransfer(id)).status).toBe('TRANSFER_STATUS_COMPLETED');
  });

  test('history is paged newest first and ends with offset -1', async () => {
    const { client, control, wallet } = await createTestNetwork();
    for (const sats of [1n, 2n, 3n]) await control.fundWallet({ wallet, sats });

    expect([await client.getTransfers(2, 0), await client.getTransfers(2, 2)]).toMatchObject([
      { transfers: [{ totalValue: 3 }, { totalValue: 2 }], offset: 2 },
      { transfers: [{ totalValue: 1 }], offset: -1 },
    ]);
  });

  test('seeded transfers add up to the balance', async () => {
    const { client, control, wallet } = await createTestNetwork();

    await control.seedHistory({ wallet, rowCount: 80 });

    const values = (await client.getTransfers(100)).transfers.map((transfer) =>
      transfer.transferDirection === 'INCOMING' ? transfer.totalValue : -transfer.totalValue,
    );
    expect(values).toHaveLength(50);
    expect((await client.getBalance()).balance).toBe(
      BigInt(values.reduce((sum, value) => sum + value)),
    );
  });
});

describe('tokens', () => {
  test('a send spends the smallest outputs and returns the change', async () => {
    const { client, control } = await createTokenHistory(4n);

    const hash = await client.transferTokens({
      tokenIdentifier: USDB_TOKEN_IDENTIFIER,
      tokenAmount: 5n,
      receiverSparkAddress: await control.createSparkAddress(),
    });

    expect(listOutputAmounts(await client.queryTokenTransactionsByTxHashes([hash]))).toEqual([
      [5n, 1n],
    ]);
  });

  test('direction NEXT starts at the oldest page', async () => {
    const { queryPage } = await createTokenHistory(3n);

    const first = await queryPage({ pageSize: 2 });
    const second = await queryPage({ pageSize: 2, cursor: first.pageResponse.nextCursor });

    expect([first, second].map(listReceivedAmounts)).toEqual([[1n, 2n], [3n]]);
    expect([first, second].map((page) => page.pageResponse.hasNextPage)).toEqual([true, false]);
  });

  test('direction PREVIOUS starts at the newest page', async () => {
    const { queryPage } = await createTokenHistory(3n);
    const params = { pageSize: 2, direction: 'PREVIOUS' };

    const first = await queryPage(params);
    const second = await queryPage({ ...params, cursor: first.pageResponse.previousCursor });

    expect([first, second].map(listReceivedAmounts)).toEqual([[2n, 3n], [1n]]);
    expect([first, second].map((page) => page.pageResponse.hasPreviousPage)).toEqual([true, false]);
  });

  test('a query by hash returns at most 50 transactions', async () => {
    const { client, queryPage } = await createTokenHistory(60n);
    const { tokenTransactionsWithStatus } = await queryPage({ pageSize: 60 });
    const hashes = tokenTransactionsWithStatus.map((row) => hex.encode(row.tokenTransactionHash));

    const response = await client.queryTokenTransactionsByTxHashes(hashes);

    expect(response.tokenTransactionsWithStatus).toHaveLength(50);
  });

  test('more than 50 outputs are consolidated in one transaction', async () => {
    const { client, queryPage, advanceClock } = await createTokenHistory(51n);

    await client.getBalance();
    advanceClock();

    expect(listOutputAmounts(await queryPage({ pageSize: 1, direction: 'PREVIOUS' }))).toEqual([
      [1_326n],
    ]);
  });

  test('locked outputs are owned but not available', async () => {
    const { client, control, wallet } = await createTestNetwork({ usdbBaseUnits: 9n });

    await control.lockTokenOutputs({ wallet });

    expect((await client.getBalance()).tokenBalances.get(USDB_TOKEN_IDENTIFIER)).toMatchObject({
      ownedBalance: 9n,
      availableToSendBalance: 0n,
    });
  });

  test('the unrelated token has the ticker of USDB and a separate balance', async () => {
    const { client } = await createTestNetwork({ unrelatedTokenBaseUnits: 7n });

    expect([...(await client.getBalance()).tokenBalances]).toMatchObject([
      [UNRELATED_TOKEN_IDENTIFIER, { ownedBalance: 7n, tokenMetadata: { tokenTicker: 'USDB' } }],
    ]);
  });
});

describe('Spark invoices', () => {
  test.each([
    ['sats', 'satsTransactionErrors', { sats: 30n, usdbBaseUnits: 0n }],
    ['usdb', 'tokenTransactionErrors', { sats: 0n, usdbBaseUnits: 30n }],
  ])('a second payment of a %s invoice is returned in %s', async (asset, errorField, expected) => {
    const { client, control } = await createTestNetwork({ sats: 100n, usdbBaseUnits: 100n });
    const invoice = await control.createSparkInvoice({ asset, amount: 30n });
    await client.fulfillSparkInvoice([{ invoice }]);

    const response = await client.fulfillSparkInvoice([{ invoice }]);

    expect(response[errorField]).toHaveLength(1);
    expect(await control.getBalances({ wallet: invoice })).toEqual(expected);
  });

  test('an expired invoice is returned as invalid', async () => {
    const { client, control } = await createTestNetwork({ sats: 100n });
    const invoice = await control.createSparkInvoice({ asset: 'sats', amount: 1n, expirySec: -1 });

    const { invalidInvoices } = await client.fulfillSparkInvoice([{ invoice }]);

    expect(invalidInvoices[0].error.message).toMatch(/^Invoice expired/);
  });
});
