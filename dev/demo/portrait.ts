import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

const PORTRAIT_SIZE_PX = 480;

/**
 * Draws a portrait from Open Peeps (Pablo Stanley, CC0) as a JPEG data URL. A seed always gives
 * the same URL, so the server does not read the photo again at the next sync.
 */
export async function createPortraitUrl(seed: string): Promise<string> {
  const svg = createAvatar(openPeeps, {
    seed,
    size: PORTRAIT_SIZE_PX,
    backgroundColor: ['e9e2d8', 'dce6ee', 'f1e0d6', 'e3e0ee'],
    face: ['calm', 'smile'],
    skinColor: ['d08b5b', 'edb98a', 'ae5d29'],
    headContrastColor: ['2c1b18', '4a312c', '724133', 'ecdcbf'],
    maskProbability: 0,
    facialHairProbability: 0,
    accessories: ['glasses', 'glasses2', 'glasses3', 'glasses4'],
    head: [
      'afro',
      'bangs',
      'bun',
      'cornrows',
      'dreads1',
      'hatBeanie',
      'longCurly',
      'medium1',
      'medium2',
      'mediumBangs',
      'short1',
      'short4',
      'twists',
    ],
  }).toString();
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
