import pLimit from 'p-limit';
import type { Dependencies } from '../../dependencies.js';
import type { PhotoError } from '../platform/platform.schemas.js';
import { convertToJpeg } from './photo-conversion.js';
import { PhotoImportError, readPhotoSource } from './photo-source.js';
import { savePhoto } from './photos.queries.js';

const IMPORT_CONCURRENCY = 4;

/** With one last download and conversion, the response still beats a proxy's usual 60 s timeout. */
const BATCH_DEADLINE_MS = 45_000;

export interface PhotoImport {
  /** The pass's index in its batch. */
  index: number;
  tokenHash: string;
  photoUrl: string;
  sourceHash: string;
}

/** A pass whose photo failed has no photo row, so the next sync tries it again. */
export async function importPhotos(
  { config, platformDatabase }: Dependencies,
  eventId: string,
  photoImports: PhotoImport[],
): Promise<PhotoError[]> {
  const deadline = Date.now() + BATCH_DEADLINE_MS;

  async function importPhoto(photoImport: PhotoImport): Promise<PhotoError | undefined> {
    const { index, tokenHash, photoUrl, sourceHash } = photoImport;
    if (Date.now() >= deadline) {
      return { index, message: `Not read within ${BATCH_DEADLINE_MS} ms; send the batch again` };
    }
    try {
      const jpeg = await convertToJpeg(await readPhotoSource(photoUrl, config.photoOrigins));
      await savePhoto(platformDatabase, { eventId, tokenHash, sourceHash, jpeg });
      return undefined;
    } catch (error) {
      if (error instanceof PhotoImportError) return { index, message: error.message };
      throw error;
    }
  }

  const photoErrors = await pLimit(IMPORT_CONCURRENCY).map(photoImports, importPhoto);
  return photoErrors.filter((photoError) => photoError !== undefined);
}
