import { createHmac, hash, type KeyObject, timingSafeEqual } from 'node:crypto';

export function hashSha256(text: string): string {
  return hash('sha256', text);
}

export function signHmac(key: KeyObject, message: string): string {
  return createHmac('sha256', key).update(message).digest('base64url');
}

/** Compares digests, so the duration reveals neither the secret's length nor a shared prefix. */
export function isSameSecret(received: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSha256(received)), Buffer.from(hashSha256(expected)));
}
