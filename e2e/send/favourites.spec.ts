import { expect, test } from '../support/fixtures';
import {
  expectHeading,
  getButton,
  launchWithFavourites,
  openQuickPay,
  swipeFavourite,
} from '../support/send';

const MUM = { name: 'Mum', target: 'mum@example.com', lastAmountMinor: 2_500n };

test('a Favourite that is added by hand is on Home after a restart', async ({ page, device }) => {
  await device.launchUnlockedApp();
  await openQuickPay(page);
  await getButton(page, 'Favourites').click();

  await getButton(page, 'Add Favourite').click();
  await page.getByLabel('Name').fill('Mum');
  await page.getByLabel('Lightning address').fill('lightning:Mum@Example.com ');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Mum, mum@example.com')).toBeVisible();
  await device.restartApp();
  await expect(getButton(page, 'Mum')).toBeVisible();
});

test('a swipe renames a Favourite and keeps its last amount', async ({
  page,
  device,
  simulator,
}) => {
  await launchWithFavourites(device, simulator, [MUM]);
  await getButton(page, 'Manage').click();

  await swipeFavourite(page, MUM.target);
  await getButton(page, 'Edit Mum').click();
  await page.getByLabel('Name').fill('Mother');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Mother, $25.00, mum@example.com')).toBeVisible();
});

test('a swipe deletes a Favourite, and Undo brings it back', async ({
  page,
  device,
  simulator,
}) => {
  await launchWithFavourites(device, simulator, [MUM]);
  await getButton(page, 'Manage').click();

  await swipeFavourite(page, MUM.target);
  await getButton(page, 'Delete Mum').click();
  await expectHeading(page, 'No Favourites yet');
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Mum, $25.00, mum@example.com')).toBeVisible();
});
