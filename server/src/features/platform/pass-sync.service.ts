import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { hashSha256 } from '../../crypto.js';
import { type Executor, runInTransaction } from '../../db/database.js';
import type { passes } from '../../db/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { createValidationError, type FieldError } from '../../http/problem.js';
import { importPhotos, type PhotoImport } from '../photos/photo-import.service.js';
import { pruneStalePhotos } from '../photos/photos.queries.js';
import { getEvent } from './lookups.js';
import { parsePeriod } from './period.js';
import type { PassBatchResult, PlatformPass } from './platform.schemas.js';

const PASSES_BETWEEN_YIELDS = 20;

type PassRow = Omit<typeof passes.$inferSelect, 'eventId'>;

/** The passes commit before any photo is read, so a bad photo never delays a revocation. */
export async function syncPasses(
  dependencies: Dependencies,
  eventId: string,
  batch: PlatformPass[],
): Promise<PassBatchResult> {
  const photoImports = await runInTransaction(
    dependencies.platformDatabase,
    async (transaction) => {
      const { timezone } = await getEvent(transaction, eventId);
      const rows = await toPassRows(batch, timezone);
      await upsertPassRows(transaction, eventId, rows);

      const tokenHashes = rows.map(({ tokenHash }) => tokenHash);
      const hashesWithPhoto = await pruneStalePhotos(transaction, eventId, tokenHashes);
      return listPhotoImports(batch, rows).filter(
        ({ tokenHash }) => !hashesWithPhoto.has(tokenHash),
      );
    },
  );
  const photoErrors = await importPhotos(dependencies, eventId, photoImports);
  return { upsertedCount: batch.length, photoErrors };
}

/** Returns one row for each pass, in the batch's order, or throws with every invalid field. */
async function toPassRows(batch: PlatformPass[], timezone: string): Promise<PassRow[]> {
  const rows: PassRow[] = [];
  const errors: FieldError[] = [];
  const tokenHashes = new Set<string>();

  for (const [index, pass] of batch.entries()) {
    // Timezone arithmetic for a whole batch would hold up scans for tens of milliseconds.
    if (index % PASSES_BETWEEN_YIELDS === 0) await yieldToEventLoop();

    const tokenHash = hashSha256(pass.token);
    if (tokenHashes.has(tokenHash)) {
      errors.push({ field: `passes[${index}].token`, message: 'Appears twice in this batch' });
    }
    tokenHashes.add(tokenHash);

    const period = parsePeriod(
      { field: `passes[${index}].validFrom`, isoTime: pass.validFrom },
      { field: `passes[${index}].validTo`, isoTime: pass.validTo },
      timezone,
    );
    if (period.error) {
      errors.push(period.error);
      continue;
    }
    rows.push({
      tokenHash,
      attendeeName: pass.attendeeName,
      category: pass.category,
      sessionLabel: pass.sessionLabel,
      status: pass.status,
      validFrom: period.start,
      validTo: period.end,
      zoneIds: pass.zoneIds,
      photoSourceHash: pass.photoUrl ? hashSha256(pass.photoUrl) : null,
    });
  }

  if (errors.length > 0) throw createValidationError(errors);
  return rows;
}

function listPhotoImports(batch: PlatformPass[], rows: PassRow[]): PhotoImport[] {
  return rows.flatMap(({ tokenHash, photoSourceHash: sourceHash }, index) => {
    const photoUrl = batch[index]?.photoUrl;
    return photoUrl && sourceHash ? [{ index, tokenHash, photoUrl, sourceHash }] : [];
  });
}

/**
 * One JSON parameter, because building 10,000 placeholders would block scans. The fixed order
 * keeps overlapping batches from deadlocking.
 */
async function upsertPassRows(executor: Executor, eventId: string, rows: PassRow[]): Promise<void> {
  await executor.execute(sql`
    insert into passes (event_id, token_hash, attendee_name, category, session_label, status,
      valid_from, valid_to, zone_ids, photo_source_hash)
    select ${eventId}, batch.*
    from jsonb_to_recordset(${JSON.stringify(rows)}) as batch ("tokenHash" text,
      "attendeeName" text, category text, "sessionLabel" text, status pass_status,
      "validFrom" timestamptz, "validTo" timestamptz, "zoneIds" text[], "photoSourceHash" text)
    order by "tokenHash"
    on conflict (token_hash, event_id) do update set
      attendee_name = excluded.attendee_name,
      category = excluded.category,
      session_label = excluded.session_label,
      status = excluded.status,
      valid_from = excluded.valid_from,
      valid_to = excluded.valid_to,
      zone_ids = excluded.zone_ids,
      photo_source_hash = excluded.photo_source_hash`);
}
