import type { Page } from '@playwright/test';
import sharp from 'sharp';

/** The rendered colour at the left edge of the screen, which no content covers, as #RRGGBB. */
export async function readScreenColor(page: Page): Promise<string> {
  const screenshot = await page.screenshot({ clip: { x: 2, y: 300, width: 1, height: 1 } });
  const pixel = await sharp(screenshot).removeAlpha().raw().toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}
