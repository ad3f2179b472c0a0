import type { Config } from '../../config.js';
import { isSameSecret, signHmac } from '../../crypto.js';
import { ApiError } from '../../http/problem.js';

const PHOTO_URL_LIFETIME_MS = 60_000;

interface PhotoUrlParts {
  photoId: string;
  /** Milliseconds since the epoch. */
  expires: string;
  signature: string;
}

export function signPhotoUrl(config: Config, photoId: string): string {
  const expires = String(Date.now() + PHOTO_URL_LIFETIME_MS);
  const signature = computeSignature(config, photoId, expires);
  return `${config.publicUrl}/photos/${photoId}?expires=${expires}&signature=${signature}`;
}

export function assertValidPhotoUrl(
  config: Config,
  { photoId, expires, signature }: PhotoUrlParts,
): void {
  const isAuthentic = isSameSecret(signature, computeSignature(config, photoId, expires));
  if (!isAuthentic || Date.now() >= Number(expires)) {
    throw new ApiError('INVALID_PHOTO_URL', 'The photo URL is altered or expired');
  }
}

function computeSignature(config: Config, photoId: string, expires: string): string {
  return signHmac(config.keys.photoUrl, `${photoId}:${expires}`);
}
