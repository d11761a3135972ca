import type { Page } from '@playwright/test';

/** Presses the keypad's keys for `amount`, such as `12.50`. */
export async function typeAmount(page: Page, amount: string) {
  const keypad = page.getByRole('group', { name: 'Keypad' });
  for (const character of amount) {
    const name = character === '.' ? 'Decimal point' : character;
    await keypad.getByRole('button', { name, exact: true }).click();
  }
}
