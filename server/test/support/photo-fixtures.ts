import sharp, { type Sharp } from 'sharp';
import type { Response } from 'supertest';
import { PUBLIC_URL } from './environment.js';
import type { TestServer } from './test-server.js';

export function createImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function toDataUrl(image: Sharp): Promise<string> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return `data:image/${info.format};base64,${data.toString('base64')}`;
}

export function createPhotoDataUrl(width = 30, height = 40): Promise<string> {
  return toDataUrl(createImage(width, height).png());
}

export function getPhoto(server: TestServer, photoUrl: string | null): Promise<Response> {
  if (!photoUrl?.startsWith(PUBLIC_URL)) {
    throw new Error(`Expected a photoUrl under ${PUBLIC_URL}, received ${String(photoUrl)}`);
  }
  return server.send('get', photoUrl.slice(PUBLIC_URL.length));
}
