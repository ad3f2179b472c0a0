import { unescape as unescapePercent } from 'node:querystring';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 5000;

/** The message goes to the platform, so it never repeats the URL, which may hold credentials. */
export class PhotoImportError extends Error {}

export async function readPhotoSource(photoUrl: string, allowedOrigins: string[]): Promise<Buffer> {
  if (photoUrl.startsWith('data:')) return decodeDataUrl(photoUrl);

  const origin = URL.parse(photoUrl)?.origin;
  if (origin === undefined || !allowedOrigins.includes(origin)) {
    throw new PhotoImportError('photoUrl must be a data: URL or have an origin in PHOTO_ORIGINS');
  }
  try {
    return await downloadPhoto(photoUrl);
  } catch (cause) {
    if (cause instanceof PhotoImportError) throw cause;
    throw new PhotoImportError(`The download failed or exceeded ${DOWNLOAD_TIMEOUT_MS} ms`, {
      cause,
    });
  }
}

/** fetch() also reads data: URLs, but in JavaScript that blocks scans while it decodes. */
function decodeDataUrl(dataUrl: string): Buffer {
  const payloadIndex = dataUrl.indexOf(',') + 1;
  const payload = unescapePercent(dataUrl.slice(payloadIndex));
  const isBase64 = dataUrl.slice(0, payloadIndex).endsWith(';base64,');
  const bytes = Buffer.from(payload, isBase64 ? 'base64' : 'utf8');
  assertWithinByteLimit(bytes.length);
  return bytes;
}

async function downloadPhoto(photoUrl: string): Promise<Buffer> {
  // A redirect could lead to an origin that is not allowed.
  const { status, body } = await fetch(photoUrl, {
    redirect: 'manual',
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (status !== 200 || !body) {
    await body?.cancel();
    throw new PhotoImportError(`The photo server answered with status ${status}, expected 200`);
  }

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const collector = new WritableStream<Uint8Array>({
    write(chunk) {
      byteCount += chunk.length;
      assertWithinByteLimit(byteCount);
      chunks.push(chunk);
    },
  });
  await body.pipeTo(collector);
  return Buffer.concat(chunks);
}

function assertWithinByteLimit(byteCount: number): void {
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new PhotoImportError(`The photo exceeds ${MAX_PHOTO_BYTES} bytes`);
  }
}
