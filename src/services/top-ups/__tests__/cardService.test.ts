import { buildErrorResponse } from '../../../../test-support/stubBackend';
import { installFakeClock, openWalletHarness } from '../../../../test-support/walletHarness';

const CANCEL_ROUTE = 'POST /card/purchase/cancel';
const ORDER = { countryCode: 'US', amountCents: 5_000n };

installFakeClock();

async function openCardService(items: Map<string, string>) {
  const { services, backend } = await openWalletHarness({ items });
  backend.routes['POST /card/session'] = { id: 'purchase', url: 'https://checkout.example/' };
  backend.routes[CANCEL_ROUTE] = {};
  const countCancellations = () =>
    backend.requests.filter(({ route }) => route === CANCEL_ROUTE).length;
  return { cards: services.cards, backend, countCancellations };
}

async function restartDuringCheckout() {
  const items = new Map<string, string>();
  await (await openCardService(items)).cards.createCheckout(ORDER, 'key');
  return openCardService(items);
}

test('cancels an interrupted checkout once', async () => {
  const { cards, countCancellations } = await restartDuringCheckout();

  await cards.cancelInterruptedCheckout();
  await cards.cancelInterruptedCheckout();

  expect(countCancellations()).toBe(1);
});

test('keeps an interrupted checkout until its cancellation succeeds', async () => {
  const { cards, backend, countCancellations } = await restartDuringCheckout();
  backend.routes[CANCEL_ROUTE] = buildErrorResponse(503, 'provider_unavailable');
  await expect(cards.cancelInterruptedCheckout()).rejects.toThrow('provider_unavailable');

  backend.routes[CANCEL_ROUTE] = {};
  await cards.cancelInterruptedCheckout();

  expect(countCancellations()).toBe(2);
});

test('does not cancel a checkout that was opened since unlock', async () => {
  const { cards, countCancellations } = await openCardService(new Map());
  await cards.createCheckout(ORDER, 'key');

  await cards.cancelInterruptedCheckout();

  expect(countCancellations()).toBe(0);
});
