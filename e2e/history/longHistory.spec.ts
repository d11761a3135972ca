import { createTestWallet } from '../../test-support/testWallet';
import { expect, test } from '../support/fixtures';
import {
  exportHistory,
  getHistoryRow,
  getRecentRows,
  openTab,
  readHistoryRows,
} from '../support/home';

const ROW_COUNT = 1_000;

test('restores a long history in full, and mounts only the rows near the viewport', async ({
  page,
  device,
  simulator,
}) => {
  const wallet = await createTestWallet(simulator);
  await simulator.seedHistory({ wallet: wallet.sparkAddress, rowCount: ROW_COUNT });
  await device.launchApp({ storage: wallet.storage });
  await expect(getRecentRows(page)).toHaveCount(5);
  await openTab(page, 'History');

  expect(await exportHistory(device)).toHaveLength(ROW_COUNT);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getHistoryRow(page, 'Order 1,')).toBeInViewport({ timeout: 1_000 });
  }).toPass();
  expect((await readHistoryRows(page)).length).toBeLessThan(50);
});
