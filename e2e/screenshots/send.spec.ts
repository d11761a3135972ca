import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { typeAmount } from '../support/keypad';
import {
  expectHeading,
  FIVE_DOLLARS_IN_SATS,
  getButton,
  openQuickPay,
  pressPay,
  reviewAmount,
  scanCode,
} from '../support/send';

test('Quick Pay', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await openQuickPay(page);
  await captureScreen(page, 'send/quick-pay');

  await device.updateState({ qrCode: 'bc1qar0srrr7xfkvy5l643lydnw9re59gtzzwf5mdq' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'send/quick-pay-error');

  await getButton(page, 'Close').click();
  await device.updateState({ cameraPermission: 'denied' });
  await openQuickPay(page);
  await expectHeading(page, 'Camera access is off');
  await captureScreen(page, 'send/quick-pay-denied');

  await device.updateState({ incomingUrl: 'lightning:lnbc1typo' });
  await expectHeading(page, "Can't pay this");
  await captureScreen(page, 'send/invalid-link');
});

test('a link whose payee is slow to reply', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await page.route('**/lnurlp/*', () => undefined);
  await device.updateState({ incomingUrl: 'lightning:cafe@example.com' });
  await expect(page.getByLabel('Loading payment', { exact: true })).toBeVisible();
  await captureScreen(page, 'send/payee-loading');
});

test('Tap to pay', async ({ page, device }) => {
  await device.launchUnlockedApp({ deviceState: { nfcAvailability: 'off' } });
  await getButton(page, 'Tap to pay').click();
  await expectHeading(page, 'Turn on NFC');
  await captureScreen(page, 'send/nfc-off');

  await device.updateState({ nfcAvailability: 'on', nfcTag: { status: 'read', records: [] } });
  await expectHeading(page, 'Nothing was paid');
  await captureScreen(page, 'send/nfc-empty');

  await getButton(page, 'Retry').click();
  await expectHeading(page, 'Hold near reader');
  await captureScreen(page, 'send/nfc');
});

test('paying an address', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp({ cashCents: 24_860n, sats: 21_000n });
  const { address } = await simulator.createLightningAddress({
    address: 'cafe@example.org',
    description: 'Flat white',
    commentAllowed: 100,
    successAction: { tag: 'url', description: 'Your receipt', url: 'https://example.org/receipt' },
  });
  await scanCode(device, address);
  await expect(getButton(page, 'Pay')).toBeDisabled();
  await captureScreen(page, 'send/amount');

  await typeAmount(page, '260');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'send/amount-shortfall');

  await getButton(page, 'Send max').click();
  await expect(page.getByTestId('payment-amount')).toContainText('$248');
  await captureScreen(page, 'send/amount-max');

  await reviewAmount(page, '5');
  await expect(getButton(page, /^Pay \$/)).toBeEnabled();
  await captureScreen(page, 'send/confirm-address');

  await pressPay(page);
  await expectHeading(page, 'Paid $5.00');
  await captureScreen(page, 'send/result-paid');
});

test('paying an invoice', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp({ cashCents: 24_860n, sats: 21_000n });
  const invoice = await simulator.createInvoice({
    amountSats: FIVE_DOLLARS_IN_SATS,
    memo: 'Flat white',
    outcome: 'hold',
  });
  await scanCode(device, invoice);
  await expect(getButton(page, /^Pay \$/)).toBeEnabled();
  await captureScreen(page, 'send/confirm-invoice');

  await getButton(page, 'From, Digital Cash').click();
  await expectHeading(page, 'Pay from');
  await captureScreen(page, 'send/confirm-source');

  await page.getByRole('radio', { name: /^Bitcoin/ }).click();
  await pressPay(page);
  await expectHeading(page, 'Sending 7,692 sats');
  await captureScreen(page, 'send/result-pending');

  await simulator.releaseInvoice({ invoice, outcome: 'fail' });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'send/result-failed');
});

test('a refund that has not arrived', async ({ page, device, simulator }) => {
  const { sparkAddress: wallet } = await device.launchUnlockedApp({ cashCents: 24_860n });
  const invoice = await simulator.createInvoice({
    amountSats: FIVE_DOLLARS_IN_SATS,
    outcome: 'hold',
  });
  await scanCode(device, invoice);
  await pressPay(page);
  await expectHeading(page, 'Sending $5.00');

  await simulator.injectFault({ wallet, kind: 'late_history' });
  await simulator.releaseInvoice({ invoice, outcome: 'fail' });
  await expect(page.getByText("Your refund hasn't arrived yet.")).toBeVisible();
  await captureScreen(page, 'send/result-refund-pending');
});

test('an expired payment', async ({ page, device, simulator }) => {
  await page.clock.install();
  const { sparkAddress: wallet } = await device.launchUnlockedApp({ sats: 21_000n });
  await simulator.injectFault({ wallet, kind: 'unreachable', operation: 'payLightningInvoice' });
  await scanCode(device, 'cafe@example.com');
  await reviewAmount(page, '7692');
  await pressPay(page);
  await expectHeading(page, 'Sending 7,692 sats');

  await expect(async () => {
    await page.clock.fastForward('05:00');
    await expect(page.getByText('Payment expired')).toBeVisible({ timeout: 5_000 });
  }).toPass();
  await captureScreen(page, 'send/result-expired');
});

test('Confirm while loading, with a fallback, and offline', async ({ page, device, simulator }) => {
  const { sparkAddress: wallet } = await device.launchUnlockedApp({
    cashCents: 24_860n,
    sats: 21_000n,
  });
  await simulator.injectFault({
    wallet,
    kind: 'slow',
    operation: 'getLightningSendFeeEstimate',
    delayMs: 12_000,
    count: 1,
  });
  await scanCode(device, await simulator.createInvoice({ amountSats: 210n }));
  await expect(getButton(page, 'Pay')).toBeDisabled();
  await captureScreen(page, 'send/confirm-loading');

  await expect(page.getByText('Paying from Bitcoin.')).toBeVisible();
  await captureScreen(page, 'send/confirm-fallback');

  await device.updateState({ isAirplaneModeOn: true });
  await expect(getButton(page, 'Pay')).toBeDisabled();
  await captureScreen(page, 'send/confirm-offline');
});

test('a Spark address', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp({ sats: 2_100_000_000n });
  await scanCode(device, await simulator.createSparkAddress());
  await typeAmount(page, '21000');
  await captureScreen(page, 'send/long-amount-spark');

  await getButton(page, 'Review and pay').click();
  await expect(getButton(page, 'Pay 21,000 sats')).toBeEnabled();
  await captureScreen(page, 'send/long-confirm-spark');
});

test('long values', async ({ page, device, simulator }) => {
  await device.launchUnlockedApp({ sats: 4_200_000_000n });
  const memo = 'Deposit and first month for the flat on Extraordinarily Long Street. '.repeat(4);
  await scanCode(device, await simulator.createInvoice({ amountSats: 2_100_000_000n, memo }));
  await expect(getButton(page, /^Pay 2/)).toBeEnabled();
  await captureScreen(page, 'send/long-confirm');

  await pressPay(page);
  await expectHeading(page, 'Paid 2,100,000,000 sats');
  await captureScreen(page, 'send/long-result');
});
