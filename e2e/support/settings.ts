import type { Page } from '@playwright/test';

import { openTab } from './home';

/** From any tab, presses the Settings row whose label is `label`. */
export async function openSetting(page: Page, label: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}
