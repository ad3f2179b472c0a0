import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { lightColors } from '../../constants/palette';

const IMAGE_SIZE = 1024;
const MARK_VIEW_BOX_SIZE = 100;

/** Every launcher mask shows the central 66 dp of the 108 dp adaptive icon. */
const ADAPTIVE_ICON_SCALE = 66 / 108;

function renderSvg(content: string, scale: number): Sharp {
  const size = MARK_VIEW_BOX_SIZE / scale;
  const origin = (MARK_VIEW_BOX_SIZE - size) / 2;
  const viewBox = `${origin} ${origin} ${size} ${size}`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${viewBox}">${content}</svg>`,
    ),
  );
}

function extractElement(svg: string, pattern: RegExp): string {
  const element = pattern.exec(svg)?.[0];
  if (!element) {
    throw new Error(`mark.svg has no element that matches ${pattern}`);
  }
  return element;
}

/** Renders the icons and the splash image from `mark.svg` in `directory`. */
export async function generateImages(directory: string): Promise<void> {
  const mark = await readFile(path.join(directory, 'mark.svg'), 'utf8');
  const tile = extractElement(mark, /<rect id="tile".*?\/>/s);
  const symbol = extractElement(mark, /<g id="symbol".*?<\/g>/s);
  const monochromeSymbol = symbol.replaceAll(/#[0-9A-F]{6}/g, '#000000');

  const images = {
    // iOS rounds the corners itself and rejects an icon with transparency.
    'icon.png': renderSvg(symbol, 1).flatten({ background: lightColors.accent }),
    'adaptive-icon.png': renderSvg(symbol, ADAPTIVE_ICON_SCALE),
    'adaptive-icon-monochrome.png': renderSvg(monochromeSymbol, ADAPTIVE_ICON_SCALE),
    'splash-icon.png': renderSvg(tile + symbol, 1),
  };
  for (const [fileName, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(directory, fileName));
  }
}
