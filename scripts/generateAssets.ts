import path from 'node:path';

import { generateImages } from './assets/images';
import { generateTones } from './assets/tones';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');

async function generateAssets(): Promise<void> {
  await generateImages(path.join(ASSETS_DIRECTORY, 'images'));
  await generateTones(path.join(ASSETS_DIRECTORY, 'sounds'));
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
