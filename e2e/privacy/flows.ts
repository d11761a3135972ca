import { expect, type Page } from '@playwright/test';

import { buildNfcTag } from '../../dev/fakes/device/fakeNfcReader';
import type { SimulatorControl } from '../../dev/simulator/controlClient';
import { openConvert } from '../support/convert';
import type { Device } from '../support/device';
import { exportHistory, getHistoryRow, openTab } from '../support/home';
import { typeAmount } from '../support/keypad';
import { readPhraseWords, restartLocked, restoreWalletThroughScreens } from '../support/onboarding';
import {
  createInvoice,
  generateUsername,
  openClaimAddress,
  openRequestAmount,
} from '../support/receive';
import {
  expectHeading,
  getButton,
  openQuickPay,
  pressPay,
  reviewAmount,
  scanCode,
} from '../support/send';
import { openSetting } from '../support/settings';
import {
  emitDepositEvent,
  startCardPurchase,
  startDeposit,
  submitCheckout,
} from '../support/topUp';
import { CARD_PROVIDER_HOST } from './recordOutputs';

interface Flow {
  name: string;
  /** The hosts that this flow contacts besides the wallet network and the backend. */
  expectedHosts?: string[];
  /** Starts on Home. */
  run: (context: {
    page: Page;
    device: Device;
    simulator: SimulatorControl;
    phrase: string;
  }) => Promise<void>;
}

const PAYEE_ADDRESS = 'privacy@example.org';

/** In order: each flow uses the funds and records that the earlier ones leave. */
export const FLOWS: Flow[] = [
  {
    name: 'receive by invoice',
    async run({ page, simulator }) {
      await openRequestAmount(page);
      await typeAmount(page, '90000');
      await simulator.payInvoice({ invoice: await createInvoice(page) });
      await expect(page.getByTestId('bitcoin-balance')).toHaveText('90,000 sats');
    },
  },
  {
    name: 'pay an invoice from Bitcoin by NFC',
    async run({ page, device, simulator }) {
      const invoice = await simulator.createInvoice({ amountSats: 1_000n });
      await getButton(page, 'Tap to pay').click();
      await device.updateState({ nfcTag: buildNfcTag(`lightning:${invoice}`) });
      await pressPay(page);
      await expectHeading(page, /^Paid/);
    },
  },
  {
    name: 'convert',
    async run({ page }) {
      await openConvert(page, 'Bitcoin');
      await page.getByRole('button', { name: 'Max' }).click();
      await page.getByRole('button', { name: 'Confirm' }).click();
      await expect(page.getByText(/^Converted .* to Digital Cash/)).toBeVisible();
    },
  },
  {
    name: 'claim a Lightning address',
    async run({ page }) {
      await openClaimAddress(page);
      await page.getByLabel('Choose a name').fill(generateUsername());
      await getButton(page, 'Claim').click();
      await getButton(page, 'Share').click();
    },
  },
  {
    name: 'pay a scanned Lightning address and save it',
    expectedHosts: ['example.org'],
    async run({ page, device }) {
      await scanCode(device, PAYEE_ADDRESS);
      await reviewAmount(page, '4');
      await page.getByRole('switch', { name: 'Save as Favourite' }).click();
      await pressPay(page);
      await expectHeading(page, 'Paid $4.00');
    },
  },
  {
    name: 'pay a Favourite',
    expectedHosts: ['example.org'],
    async run({ page }) {
      await getButton(page, `${PAYEE_ADDRESS}, $4.00`).click();
      await pressPay(page);
      await expectHeading(page, 'Paid $4.00');
    },
  },
  {
    name: 'pay a Spark address from a photo',
    async run({ page, device, simulator }) {
      const text = await simulator.createSparkAddress();
      await device.updateState({ photo: { status: 'found', text } });
      await openQuickPay(page);
      await getButton(page, 'Choose a photo').click();
      await reviewAmount(page, '2');
      await pressPay(page);
      await expectHeading(page, 'Paid $2.00');
    },
  },
  {
    name: 'redeem a voucher from a link',
    expectedHosts: ['example.com'],
    async run({ page, device, simulator }) {
      const { lnurl } = await simulator.createVoucher({ maxSats: 2_100n });
      await device.updateState({ incomingUrl: `lightning:${lnurl}` });
      await getButton(page, 'Redeem 2,100 sats').click();
      await expectHeading(page, 'Redeemed 2,100 sats');
    },
  },
  {
    name: 'top up by card',
    expectedHosts: [CARD_PROVIDER_HOST],
    async run({ page }) {
      await startCardPurchase(page, '50');
      await submitCheckout(page, 'Approve');
      await expectHeading(page, 'Added $50.00');
    },
  },
  {
    name: 'top up from a chain',
    async run({ page }) {
      await emitDepositEvent(page, { depositAddress: await startDeposit(page, '10') });
      await expectHeading(page, 'Added $9.99');
    },
  },
  {
    name: 'add a note and export the history',
    async run({ page, device }) {
      await openTab(page, 'History');
      await getHistoryRow(page, /^Card top-up/).click();
      await page.getByLabel('Private note').fill('Holiday');
      await getButton(page, 'Close').click();
      await exportHistory(device);
    },
  },
  {
    name: 'paste the phrase into Quick Pay by mistake',
    async run({ page, device, phrase }) {
      await device.updateState({ clipboardText: phrase });
      await openQuickPay(page);
      await getButton(page, 'Paste').click();
      await expect(page.getByText('That looks like a recovery phrase')).toBeVisible();
    },
  },
  {
    name: 'change a setting and show the phrase',
    async run({ page, phrase }) {
      await openSetting(page, 'Currency');
      await page.getByRole('radio', { name: 'EUR, Euro' }).check();
      await getButton(page, 'Close').click();
      await openSetting(page, 'Recovery phrase');
      expect(await readPhraseWords(page)).toEqual(phrase.split(' '));
    },
  },
  {
    name: 'unlock with the phrase while offline',
    async run({ page, device, phrase }) {
      await device.updateState({ isAirplaneModeOn: true });
      await restartLocked(device);
      await restoreWalletThroughScreens(device, phrase);
      await expect(getButton(page, 'Quick Pay')).toBeDisabled();
      await device.updateState({ isAirplaneModeOn: false, authenticationResult: 'success' });
    },
  },
  {
    name: 'delete and restore the wallet',
    async run({ page, device, phrase }) {
      await openSetting(page, 'Delete wallet');
      await page.getByLabel('Type DELETE to confirm').fill('DELETE');
      await getButton(page, 'Delete wallet').click();
      await restoreWalletThroughScreens(device, phrase);
      await expect(page.getByTestId('bitcoin-balance')).toHaveText('2,100 sats');
    },
  },
];
