import { captureScreen } from '../support/captureScreen';
import { openConvert } from '../support/convert';
import { test } from '../support/fixtures';
import { typeAmount } from '../support/keypad';

test('convert', async ({ page, device, simulator }) => {
  await page.clock.install();
  const { sparkAddress: wallet } = await device.launchUnlockedApp({ cashCents: 24_860n });
  await openConvert(page);
  await captureScreen(page, 'convert/empty');

  await typeAmount(page, '50');
  await page.getByLabel('Fee, $0.05').waitFor();
  await captureScreen(page, 'convert/quote');

  await page.clock.fastForward(30_000);
  await page.getByText('That quote expired').waitFor();
  await captureScreen(page, 'convert/quote-expired');

  await simulator.injectFault({ wallet, kind: 'unreachable', operation: 'orchestra.quote' });
  await typeAmount(page, '0');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'convert/error');

  await simulator.clearFaults({ wallet });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('You need').waitFor();
  await captureScreen(page, 'convert/shortfall');

  await device.updateState({ isAirplaneModeOn: true });
  await page.getByText('Converting is paused').waitFor();
  await captureScreen(page, 'convert/offline');
});

test('convert long values', async ({ page, device }) => {
  await device.launchUnlockedApp({ sats: 2_100_000_000n, cashCents: 123_456_789n });
  await openConvert(page, 'Bitcoin');
  await page.getByRole('button', { name: 'Max' }).click();
  await page
    .getByLabel(/^Fee, /)
    .or(page.getByRole('alert'))
    .waitFor();
  await captureScreen(page, 'convert/long-max');

  await page.getByRole('button', { name: 'Switch direction' }).click();
  await typeAmount(page, '98765.43');
  await page.getByLabel('Fee, $98.77').waitFor();
  await captureScreen(page, 'convert/long-quote');
});
