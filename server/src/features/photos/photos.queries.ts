import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { passes, photos } from '../../db/schema.js';

export async function findPhotoJpeg(
  executor: Executor,
  photoId: string,
): Promise<Buffer | undefined> {
  const [photo] = await executor
    .select({ jpeg: photos.jpeg })
    .from(photos)
    .where(eq(photos.id, photoId));
  return photo?.jpeg;
}

/** Stores nothing when a later sync has given the pass another photoUrl meanwhile. */
export async function savePhoto(
  executor: Executor,
  { eventId, tokenHash, sourceHash, jpeg }: Omit<typeof photos.$inferSelect, 'id'>,
): Promise<void> {
  await executor.execute(sql`
    insert into photos (token_hash, event_id, source_hash, jpeg)
    select token_hash, event_id, photo_source_hash, ${jpeg}
    from passes
    where token_hash = ${tokenHash} and event_id = ${eventId} and photo_source_hash = ${sourceHash}
    for share
    on conflict do nothing`);
}

/** Deletes the photos whose URL changed, and returns the token hashes that still have a photo. */
export async function pruneStalePhotos(
  transaction: Executor,
  eventId: string,
  tokenHashes: string[],
): Promise<Set<string>> {
  const isInBatch = and(
    sql`${photos.tokenHash} = any(${sql.param(tokenHashes)})`,
    eq(photos.eventId, eventId),
  );
  const currentSourceHash = transaction
    .select({ sourceHash: passes.photoSourceHash })
    .from(passes)
    .where(and(eq(passes.tokenHash, photos.tokenHash), eq(passes.eventId, photos.eventId)));

  await transaction
    .delete(photos)
    .where(and(isInBatch, sql`${photos.sourceHash} is distinct from ${currentSourceHash}`));
  const remaining = await transaction
    .select({ tokenHash: photos.tokenHash })
    .from(photos)
    .where(isInBatch);
  return new Set(remaining.map(({ tokenHash }) => tokenHash));
}
