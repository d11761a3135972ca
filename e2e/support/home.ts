import { expect, type Locator, type Page } from '@playwright/test';
import Papa from 'papaparse';

import type { Device } from './device';
import { ORIGINS } from './environment';

/** `expected` is the text of each card's amount. Home need not be the screen in view. */
export async function expectBalances(page: Page, expected: { cash: string; bitcoin: string }) {
  await expect(page.getByTestId('cash-balance')).toHaveText(expected.cash);
  await expect(page.getByTestId('bitcoin-balance')).toHaveText(expected.bitcoin);
}

export function getRecentRows(page: Page): Locator {
  return page.getByTestId('home').getByTestId('history-row');
}

export function getHistoryRow(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('history').getByRole('button', { name });
}

export async function openTab(page: Page, name: 'Home' | 'History' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}

/** Returns the accessible names of History's mounted rows, top to bottom, without their times. */
export function readHistoryRows(page: Page): Promise<string[]> {
  // FlashList recycles its cells, so the document order is not the order on screen.
  return page
    .getByTestId('history')
    .getByTestId('history-row')
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => (row.ariaLabel ?? '').replace(/, \d+:\d\d$/, '')),
    );
}

/** Presses History's export button, and returns the shared file's records by column name. */
export async function exportHistory(device: Device): Promise<Record<string, string>[]> {
  await device.updateState({ sharedFiles: [] });
  await device.page.getByRole('button', { name: 'Export as CSV' }).click();
  await expect.poll(async () => (await device.getState()).sharedFiles).toHaveLength(1);
  const [file] = (await device.getState()).sharedFiles;
  return Papa.parse<Record<string, string>>(file?.content ?? '', { header: true }).data;
}

/** Keeps the page's requests to the wallet network waiting until the returned function is called. */
export async function holdWalletNetwork(page: Page): Promise<() => void> {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(`${ORIGINS.simulatorUrl}/**`, (route) => released.then(() => route.continue()));
  return releaseRequests;
}
