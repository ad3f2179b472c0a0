import pLimit from 'p-limit';
import sharp from 'sharp';
import { limitCpuWork } from '../../cpu-budget.js';
import { PhotoImportError } from './photo-source.js';

const MAX_INPUT_PIXELS = 40_000_000;
const MAX_EDGE_PIXELS = 640;
const CONVERSION_TIMEOUT_SECONDS = 5;

// One conversion on one thread: a sign-in never queues behind more than one photo.
const limitConversion = pLimit(1);
sharp.concurrency(1);
// Each image is read once, so libvips' operation cache would only hold memory.
sharp.cache(false);

/** Returns an upright JPEG. sharp drops all metadata, GPS position included, by default. */
export async function convertToJpeg(source: Buffer): Promise<Buffer> {
  try {
    return await limitConversion(() => limitCpuWork(() => renderJpeg(source)));
  } catch (cause) {
    throw new PhotoImportError(
      `The photo is not a readable image of at most ${MAX_INPUT_PIXELS} pixels`,
      { cause },
    );
  }
}

function renderJpeg(source: Buffer): Promise<Buffer> {
  return sharp(source, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true, failOn: 'error' })
    .timeout({ seconds: CONVERSION_TIMEOUT_SECONDS })
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
