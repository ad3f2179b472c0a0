import path from 'node:path';
import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';

/** The screenshots that the README and the guard's guide show, as variant and state. */
const DOCUMENTED_SCREENSHOTS = [
  'light/sign-in-empty',
  'light/events-list',
  'light/zones-current',
  'light/scanner-verifying',
  'light/result-allow',
  'light/result-allow-repeat-entry',
  'light/result-deny-wrong-zone',
  'light/result-deny-not-yet-valid',
  'light/result-cannot-verify',
  'dark/manual-entry-valid',
  'light/checks-list',
  'dark/checks-offline-pending',
];

const WIDTH_PX = 390;
const HEIGHT_PX = 844;
const ROUNDED_CORNER_MASK = Buffer.from(
  `<svg><rect width="${WIDTH_PX}" height="${HEIGHT_PX}" rx="40" /></svg>`,
);

async function copyToDocs(name: string): Promise<void> {
  await sharp(path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`))
    .resize(WIDTH_PX, HEIGHT_PX)
    .composite([{ input: ROUNDED_CORNER_MASK, blend: 'dest-in' }])
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT_DIRECTORY, 'docs', 'images', `${path.basename(name)}.png`));
}

void Promise.all(DOCUMENTED_SCREENSHOTS.map(copyToDocs));
