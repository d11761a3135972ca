import type { Page } from '@playwright/test';

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** From any tab, presses the Settings row whose label is `label`. */
export async function openSetting(page: Page, label: string) {
  await openSettings(page);
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}
