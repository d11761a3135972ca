import type { Page } from '@playwright/test';

/** Opens Convert from Home, with the card of `source` in view. */
export async function openConvert(page: Page, source: 'Digital Cash' | 'Bitcoin' = 'Digital Cash') {
  if (source === 'Bitcoin') await page.getByRole('button', { name: 'Show Bitcoin' }).click();
  await page.getByRole('button', { name: 'Convert', exact: true }).click();
  await page.getByRole('group', { name: `From ${source}` }).waitFor();
}
