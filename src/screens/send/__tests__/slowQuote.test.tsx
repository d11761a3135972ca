import { screen } from '@testing-library/react-native';

import { installFakeClock } from '../../../../test-support/fakeClock';
import { renderUnlockedApp } from '../../../../test-support/renderApp';
import {
  expectEnabled,
  expectText,
  openConfirm,
  pressControl,
} from '../../../../test-support/screenActions';

installFakeClock();

async function startSlowQuote(funds, operation) {
  const { device, simulator, wallet } = await renderUnlockedApp(funds);
  await simulator.injectFault({ wallet: wallet.sparkAddress, kind: 'slow', operation, count: 1 });
  await openConfirm(device, await simulator.createInvoice({ amountSats: 7_692n }));
  await expectText('Lightning invoice');
}

test("an invoice's amount is shown before its quote", async () => {
  await startSlowQuote({ cashCents: 2_000n }, 'orchestra.quote');

  await expectText('≈$5.00');

  expect(screen.getByText('7,692 sats')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pay')).toBeDisabled();
});

test.each([600_000, -600_000])(
  'a quote that spans a clock change of %i ms can be retried',
  async (offsetMs) => {
    await startSlowQuote({ sats: 10_000n }, 'getLightningSendFeeEstimate');
    jest.setSystemTime(Date.now() + offsetMs);

    await pressControl(/Tap to retry/);

    await expectEnabled('Pay 7,714 sats');
  },
);
