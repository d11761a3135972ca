import { expect, type Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes the visible QR code from its pixels, as another phone's camera would. */
export async function readQrCode(page: Page): Promise<string> {
  let text = '';
  await expect
    .poll(async () => {
      const image = await page.getByTestId('qr-code').filter({ visible: true }).screenshot();
      const { data, width, height } = PNG.sync.read(image);
      text = jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '';
      return text;
    }, 'a readable QR code')
    .not.toBe('');
  return text;
}
