import { findClippedText } from './support/findClippedText';
import { expect, test } from './support/fixtures';

test('the preview contacts only loopback', async ({ page, device }) => {
  const hostnames = new Set<string>();
  page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));

  await device.launchUnlockedApp({ cashCents: 2_000n });

  expect([...hostnames]).toEqual(['127.0.0.1']);
});

test('a second device shares no state with the first', async ({ device, secondDevice }) => {
  await device.launchUnlockedApp({ deviceState: { countryCode: 'BR' } });

  await secondDevice.launchApp();

  expect((await secondDevice.getState()).countryCode).toBe('US');
  expect((await secondDevice.readStorage()).secureItems.size).toBe(0);
});

test('a restart keeps the device settings', async ({ device }) => {
  await device.launchUnlockedApp();
  await device.updateState({ isAirplaneModeOn: true });

  await device.restartApp();

  expect((await device.getState()).isAirplaneModeOn).toBe(true);
});

test('the device goes offline with the browser', async ({ context, device }) => {
  await device.launchUnlockedApp();

  await context.setOffline(true);

  await expect.poll(() => device.getState()).toMatchObject({ isAirplaneModeOn: true });
});

test('findClippedText reports only text that a user cannot reach', async ({ page }) => {
  const box = 'width: 40px; white-space: nowrap; overflow: hidden';
  await page.setContent(`
    <p>fits</p>
    <p style="${box}">clipped horizontally</p>
    <p style="height: 6px; overflow: hidden">clipped vertically</p>
    <p style="margin-left: 360px; white-space: nowrap">leaves the viewport</p>
    <p style="${box}; text-overflow: ellipsis">has an ellipsis</p>
    <p style="${box}; overflow-x: auto">scrolls horizontally</p>
    <div style="${box}"><p style="transform: translateX(40px)">swiped row</p></div>
    <div data-testid="card-pager" style="${box}">
      <div style="margin-left: 400px; width: 80px"><p>next page</p><p>wider than its page</p></div>
    </div>
  `);

  expect(await page.evaluate(findClippedText)).toEqual([
    'clipped horizontally',
    'clipped vertically',
    'leaves the viewport',
    'wider than its page',
  ]);
});
