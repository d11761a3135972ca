import { MINUTE_MS } from '../../../../test-support/durations';
import { installFakeClock } from '../../../../test-support/fakeClock';
import {
  buildDepositResponse,
  buildPurchaseResponse,
} from '../../../../test-support/topUpResponses';
import { openWalletHarness } from '../../../../test-support/walletHarness';
import { isPriceStale } from '../../../domain/money/price';
import { getCardStage } from '../../../domain/top-up/cardPurchase';
import { getDepositStage } from '../../../domain/top-up/chainDeposit';
import { unwrapTimedReply } from '../timedReply';

installFakeClock();

function buildResponse(body: object, serverTimeMs: number) {
  return Response.json(body, { headers: { Date: new Date(serverTimeMs).toUTCString() } });
}

describe.each([-120, 3, 120])("with the device's clock off by %d minutes", (errorMinutes) => {
  const getServerTimeMs = (ageMinutes = 0) => Date.now() - (errorMinutes + ageMinutes) * MINUTE_MS;

  async function openServices(route: `GET /${string}`, body: object) {
    const { services, backend } = await openWalletHarness();
    backend.routes[route] = buildResponse(body, getServerTimeMs());
    return services;
  }

  test.each([
    [29, 'awaiting'],
    [31, 'expired'],
  ])('a deposit that is %d minutes old is %s', async (ageMinutes, expected) => {
    const body = buildDepositResponse(getServerTimeMs(ageMinutes));
    const { deposits } = await openServices('GET /deposits/deposit', body);

    expect(getDepositStage(await deposits.fetchDeposit('deposit'), Date.now())).toBe(expected);
  });

  test.each([
    [59, 'processing'],
    [61, 'delayed'],
  ])('a purchase paid %d minutes ago is %s', async (ageMinutes, expected) => {
    const body = { ...buildPurchaseResponse(getServerTimeMs(ageMinutes)), status: 'processing' };
    const { cards } = await openServices('GET /card/purchase', body);

    expect(getCardStage(await cards.fetchPurchase('purchase'), Date.now())).toBe(expected);
  });

  test.each([
    [9, false],
    [11, true],
  ])('a price that is %d minutes old has isStale=%s', async (ageMinutes, expected) => {
    const body = { pair: 'BTC/USD', price: '1', fetchedAt: new Date(getServerTimeMs(ageMinutes)) };
    const { prices } = await openServices('GET /price/btcusd', body);

    expect(isPriceStale(await prices.fetchPrice('USD'), Date.now())).toBe(expected);
  });
});

test("does not take a request's latency for a wrong clock", async () => {
  const response = buildResponse({}, Date.now() + 4_000);

  const reply = await unwrapTimedReply(Promise.resolve({ data: {}, response }));

  expect(reply.convertToDeviceTimeMs(new Date().toISOString())).toBe(Date.now());
});
