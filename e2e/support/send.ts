import { expect, type Locator, type Page } from '@playwright/test';

import type { SimulatorControl } from '../../dev/simulator/controlClient';
import { storeFavourites, type TestFavourite } from '../../test-support/storeFavourites';
import { createTestWallet, type Funds } from '../../test-support/testWallet';
import type { Device } from './device';
import { typeAmount } from './keypad';

/** $5.00 at the simulator's price. */
export const FIVE_DOLLARS_IN_SATS = 7_692n;

/** The sheet comes last in the document, after the Home screen that it covers. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getDetail(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', { name, exact: true });
}

export async function expectHeading(page: Page, name: string | RegExp) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openQuickPay(page: Page) {
  await getButton(page, 'Quick Pay').click();
  await expectHeading(page, 'Quick Pay');
}

/** From any tab, opens Quick Pay and holds `qrCode` in front of the camera. */
export async function scanCode(device: Device, qrCode: string) {
  await openQuickPay(device.page);
  await device.updateState({ qrCode });
}

export async function reviewAmount(page: Page, amount: string) {
  await typeAmount(page, amount);
  await getButton(page, 'Review and pay').click();
}

export async function pressPay(page: Page) {
  await getButton(page, /^Pay [$\d]/).click();
}

export async function launchWithFavourites(
  device: Device,
  simulator: SimulatorControl,
  favourites: TestFavourite[],
  funds: Funds = {},
) {
  const wallet = await createTestWallet(simulator, funds);
  await storeFavourites(wallet, favourites);
  await device.launchApp({ storage: wallet.storage });
  await device.waitForHome();
  return wallet;
}

/** In the Favourites list, drags the row whose address is `target` to the left. */
export async function swipeFavourite(page: Page, target: string) {
  const row = page.getByRole('button', { name: `, ${target}` });
  await row.hover({ position: { x: 250, y: 30 } });
  const { x, y } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 10 });
  await page.mouse.up();
}
