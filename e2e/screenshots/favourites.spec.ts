import type { TestFavourite } from '../../test-support/storeFavourites';
import { createTestWallet } from '../../test-support/testWallet';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { expectHeading, getButton, launchWithFavourites, swipeFavourite } from '../support/send';

const LONG_NAME = 'The Extraordinarily Long Lane Allotments';
const FAVOURITES: TestFavourite[] = [
  { name: 'Corner Cafe', target: 'cafe@example.com', lastAmountMinor: 450n },
  { name: 'Mum', target: 'mum@example.com', lastAmountMinor: 2_500n },
  { name: 'Podcast', target: 'tips@example.org', balance: 'bitcoin', lastAmountMinor: 2_100n },
  {
    name: LONG_NAME,
    target: 'treasurer.of.the.allotments@example.net',
    lastAmountMinor: 123_456_789n,
  },
];

test('saved Favourites', async ({ page, device, simulator }) => {
  await launchWithFavourites(device, simulator, FAVOURITES, { cashCents: 24_860n });
  await getButton(page, 'Manage').click();
  await swipeFavourite(page, 'mum@example.com');
  await captureScreen(page, 'favourites/list');

  await getButton(page, 'Delete Mum').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'favourites/deleted');

  await getButton(page, /^Corner Cafe/).click();
  await expect(getButton(page, /^Pay \$/)).toBeEnabled();
  await captureScreen(page, 'favourites/confirm');

  await getButton(page, 'Back').click();
  await getButton(page, /treasurer/).click();
  await expect(getButton(page, /Use Bitcoin instead/)).toBeVisible();
  await captureScreen(page, 'favourites/confirm-long');
});

test('no readable Favourites, and the editor', async ({ page, device, simulator }) => {
  const { storage, keys } = await createTestWallet(simulator);
  storage.records.set(`wallet:${keys.walletId}/favourites/0`, '{');
  await device.launchApp({ storage });
  await getButton(page, 'Manage').click();
  await expectHeading(page, 'No Favourites yet');
  await captureScreen(page, 'favourites/empty-damaged');

  await getButton(page, 'Add Favourite').click();
  await expectHeading(page, 'New Favourite');
  await captureScreen(page, 'favourites/editor');

  await page.getByLabel('Lightning address').fill('mum.example.com');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureScreen(page, 'favourites/editor-errors');

  await getButton(page, 'Close').click();
  await expectHeading(page, 'Discard changes?');
  await captureScreen(page, 'favourites/editor-discard');
});
