import { ORCHESTRA_HOST } from '../../dev/simulator/constants';
import { expect, test } from '../support/fixtures';
import { createWalletThroughScreens } from '../support/onboarding';
import { findLeaks } from './findLeaks';
import { FLOWS } from './flows';
import { BACKEND_HOST, recordOutputs, SPARK_NETWORK, type Output } from './recordOutputs';

const SERVICE_HOSTS = [SPARK_NETWORK, ORCHESTRA_HOST, BACKEND_HOST];

test('no flow leaks a secret or contacts a third party', async ({ page, device, simulator }) => {
  test.slow();
  const recorder = await recordOutputs(page);
  const sharedOutputs: Output[] = [];
  await device.launchApp();
  const phrase = await createWalletThroughScreens(device);

  for (const { name, expectedHosts = [], run } of FLOWS) {
    await test.step(name, async () => {
      await run({ page, device, simulator, phrase });
      const { sharedTexts, sharedFiles, openedUrls } = await device.getState();
      const text = JSON.stringify([sharedTexts, sharedFiles, openedUrls]);
      sharedOutputs.push({ channel: 'share', text });
      await device.restartApp();
      await device.waitForHome();

      const otherHosts = recorder.takeHosts().filter((host) => !SERVICE_HOSTS.includes(host));
      expect(otherHosts).toEqual(expectedHosts);
    });
  }

  expect(findLeaks([...(await recorder.readOutputs()), ...sharedOutputs], phrase)).toEqual([]);
});

test('nothing is contacted before a wallet exists', async ({ page, device }) => {
  const recorder = await recordOutputs(page);

  await device.launchApp();
  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByLabel('Word 1', { exact: true }).fill('leg');
  await expect(page.getByRole('button', { name: 'legal' })).toBeVisible();

  expect(recorder.takeHosts()).toEqual([]);
});
