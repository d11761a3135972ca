import { expect, test } from '../support/fixtures';
import { openTopUp } from '../support/topUp';

test('an unsupported country gets a message and no provider screen', async ({ page, device }) => {
  const cardPaths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/card/')) cardPaths.push(pathname);
  });
  await device.launchUnlockedApp({ deviceState: { countryCode: 'NG' } });

  await openTopUp(page, 'By card');

  await expect(page.getByRole('heading', { name: 'Not available in Nigeria' })).toBeVisible();
  expect(cardPaths).toEqual(['/card/countries']);
  expect(await device.getState()).toMatchObject({ browserUrl: null });

  await page.getByRole('button', { name: 'Use USDC or USDT' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Token' })).toBeVisible();
});
