import { fireEvent, screen } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test-support/renderApp';
import {
  expectEnabled,
  expectText,
  openConfirm,
  pressControl,
  pressKeys,
} from '../../../../test-support/screenActions';

test('an invoice without an amount needs one above 0', async () => {
  const { device, simulator } = await renderUnlockedApp({ cashCents: 2_000n, sats: 5_000n });
  await openConfirm(device, await simulator.createInvoice({}));
  await pressKeys('0');
  expect(screen.getByLabelText('Pay')).toBeDisabled();

  await pressKeys('1000');
  await pressControl('Review and pay');

  await expectEnabled('Pay 1,005 sats');
});

test('an invoice for 850 msat has a fixed amount of 1 sat', async () => {
  const { device, simulator } = await renderUnlockedApp({ sats: 5_000n });

  await openConfirm(device, await simulator.createInvoice({ amountMsat: 850n }));

  await expectEnabled('Pay 4 sats');
  expect(screen.getByTestId('payment-amount')).toHaveTextContent('1 sat');
});

test('a minimum of 100,500 msat is named as 101 sats', async () => {
  const { device, simulator } = await renderUnlockedApp({ sats: 5_000n });
  const { address } = await simulator.createLightningAddress({ minSendableMsat: 100_500n });
  await openConfirm(device, address);

  await pressKeys('100');

  await expectText(/The minimum is 101 sats/);
  expect(screen.getByLabelText('Pay')).toBeDisabled();
});

test('an invoice for more than the entered amount is refused', async () => {
  const { device, simulator } = await renderUnlockedApp({ sats: 5_000n });
  await openConfirm(
    device,
    (await simulator.createLightningAddress({ overchargeMsat: 1_000n })).address,
  );

  await pressKeys('5');

  await expectText(/example.com asked for a different amount/);
});

test('Send max takes the Lightning fee out of the whole balance', async () => {
  const { device, wallet } = await renderUnlockedApp({ sats: 1_005n });
  await openConfirm(device, 'mum@example.com');

  await pressControl('Send max');
  await pressControl('Review and pay');
  await pressControl('Pay 1,005 sats');

  await expectText('Paid 1,000 sats');
  expect((await wallet.getBalances()).sats).toBe(0n);
});

test('Send max from a balance below the fee says so', async () => {
  const { device } = await renderUnlockedApp({ sats: 2n });
  await openConfirm(device, 'mum@example.com');

  await pressControl('Send max');

  await expectText(/doesn't cover the amount and its fee/);
  expect(screen.getByTestId('payment-amount')).toHaveTextContent('0 sats');
});

test('a Spark invoice in dollars can be paid only from Digital Cash', async () => {
  const { device, simulator } = await renderUnlockedApp({ cashCents: 2_000n, sats: 10_000n });
  await openConfirm(
    device,
    await simulator.createSparkInvoice({ asset: 'usdb', amount: 3_000_000n }),
  );
  await expectEnabled('Pay $3.00');

  await pressControl('From, Digital Cash');

  expect(screen.getByLabelText("Bitcoin, This invoice doesn't accept it")).toBeDisabled();
});

test('the quote of an earlier amount cannot be paid', async () => {
  const { device } = await renderUnlockedApp({ sats: 5_000n });
  await openConfirm(device, 'mum@example.com');
  await pressKeys('100');
  await pressControl('Review and pay');
  await screen.findByLabelText('Pay 103 sats');

  await pressControl('Back');
  fireEvent.press(screen.getByLabelText('0'));
  fireEvent.press(screen.getByLabelText('Review and pay'));

  expect(screen.getByLabelText('Pay')).toBeDisabled();
  await expectEnabled('Pay 1,005 sats');
});

test('a double tap on Review and pay does not pay', async () => {
  const { device } = await renderUnlockedApp({ sats: 1_005n });
  await openConfirm(device, 'mum@example.com');
  await pressControl('Send max');
  await expectText('1,000 sats');

  fireEvent.press(screen.getByLabelText('Review and pay'));

  expect(screen.getByLabelText('Pay 1,005 sats')).toBeDisabled();
});

test('Digital Cash that cannot pay offers Bitcoin', async () => {
  const { device, simulator } = await renderUnlockedApp({ cashCents: 200n, sats: 10_000n });
  await openConfirm(device, await simulator.createInvoice({ amountSats: 210n }));
  await pressControl('From, Bitcoin');
  await pressControl('Digital Cash, $2.00');

  await pressControl(/Its minimum is \$0.80. Use Bitcoin instead/);

  await expectEnabled('Pay 213 sats');
});

test('a memo is never shown as the payee or the amount', async () => {
  const { device, simulator } = await renderUnlockedApp({ sats: 5_000n });
  const memo = 'mum@example.com $0.01';

  await openConfirm(device, await simulator.createInvoice({ amountSats: 1_000n, memo }));

  expect(await screen.findByLabelText(`For, ${memo}`)).toBeOnTheScreen();
  expect(screen.getByTestId('payee')).toHaveTextContent(/^Lightning invoicelnbcrt\w+…\w+$/);
  expect(screen.getByTestId('payment-amount')).toHaveTextContent('1,000 sats');
});

test.each([
  [210n, /Paying from Bitcoin. This is too small to pay from Digital Cash/],
  [9_000n, /Paying from Bitcoin. Your Digital Cash doesn't cover this/],
])('the fallback to Bitcoin for %s sats gives its reason', async (amountSats, expectedMessage) => {
  const { device, simulator } = await renderUnlockedApp({ cashCents: 200n, sats: 10_000n });

  await openConfirm(device, await simulator.createInvoice({ amountSats }));

  await expectText(expectedMessage);
  expect(screen.getByLabelText('From, Bitcoin')).toBeOnTheScreen();
});

test('an encrypted receipt is paid from Bitcoin, whose preimage decrypts it', async () => {
  const { device, simulator } = await renderUnlockedApp({ cashCents: 2_000n, sats: 10_000n });
  const successAction = { tag: 'aes', description: 'Door code', plaintext: '4711' } as const;
  await openConfirm(device, (await simulator.createLightningAddress({ successAction })).address);
  await pressKeys('5');
  await pressControl('Review and pay');

  await pressControl('Pay 7,714 sats');

  await expectText(/Door code 4711/);
});

test('Pay is disabled while offline', async () => {
  const { device, simulator } = await renderUnlockedApp({ sats: 5_000n });
  await openConfirm(device, await simulator.createInvoice({ amountSats: 1_000n }));
  await screen.findByLabelText('Pay 1,005 sats');

  await device.updateState({ isAirplaneModeOn: true });
  expect(screen.getByLabelText('Pay')).toBeDisabled();

  await device.updateState({ isAirplaneModeOn: false });
  await expectEnabled('Pay 1,005 sats');
});

test('hidden balances stay hidden from the keypad to the result', async () => {
  const { device } = await renderUnlockedApp({ cashCents: 2_000n });
  await pressControl('Hide balances');
  await device.updateState({ incomingUrl: 'lightning:mum@example.com' });
  await pressKeys('5');
  expect(screen.getByLabelText('From, Digital Cash')).toBeOnTheScreen();

  await pressControl('Review and pay');
  await pressControl('Pay $5.01');

  await expectText('Paid $5.00');
  expect(screen.queryByText('Digital Cash left')).toBeNull();
});

test('holding the amount pastes one, in the unit that it names', async () => {
  const { device } = await renderUnlockedApp({ cashCents: 20_000n });
  await openConfirm(device, 'mum@example.com');
  await device.updateState({ clipboardText: '85,879 sats' });

  fireEvent(await screen.findByHintText('Hold to paste an amount'), 'longPress');

  await expectText('85,879 sats');
});

test('Retry keeps the amount, balance and message of the failed payment', async () => {
  const { device, simulator } = await renderUnlockedApp({ cashCents: 2_000n, sats: 10_000n });
  const payee = await simulator.createLightningAddress({ outcome: 'fail', commentAllowed: 40 });
  await openConfirm(device, payee.address);
  await pressKeys('5');
  await pressControl('From, $20.00');
  await pressControl('Bitcoin, 10,000 sats');
  await pressControl('Review and pay');
  fireEvent.changeText(screen.getByLabelText('Message to the payee'), 'Table 4');
  await pressControl('Pay 7,714 sats');

  await pressControl('Retry');

  await expectEnabled('Pay 7,714 sats');
  expect(screen.getByLabelText('Message to the payee')).toHaveDisplayValue('Table 4');
});
