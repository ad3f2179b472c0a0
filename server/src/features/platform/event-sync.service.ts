import { eq } from 'drizzle-orm';
import { type Database, runInTransaction } from '../../db/database.js';
import { assignments, events, zones } from '../../db/schema.js';
import { createValidationError } from '../../http/problem.js';
import { assertUserExists, getEvent } from './lookups.js';
import { parsePeriod } from './period.js';
import type { PlatformAssignment, PlatformEvent, PlatformZone } from './platform.schemas.js';

export async function upsertEvent(
  database: Database,
  eventId: string,
  event: PlatformEvent,
): Promise<void> {
  const period = parsePeriod(
    { field: 'startsAt', isoTime: event.startsAt },
    { field: 'endsAt', isoTime: event.endsAt },
    event.timezone,
  );
  if (period.error) throw createValidationError([period.error]);

  const values = { ...event, startsAt: period.start, endsAt: period.end };
  await database
    .insert(events)
    .values({ id: eventId, ...values })
    .onConflictDoUpdate({ target: events.id, set: values });
}

/** Foreign keys cascade to every row of the event. Idempotent, so that a retry succeeds. */
export async function eraseEvent(database: Database, eventId: string): Promise<void> {
  await database.delete(events).where(eq(events.id, eventId));
}

export function upsertZone(
  database: Database,
  { eventId, zoneId }: { eventId: string; zoneId: string },
  zone: PlatformZone,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await getEvent(transaction, eventId);
    await transaction
      .insert(zones)
      .values({ eventId, id: zoneId, ...zone })
      .onConflictDoUpdate({ target: [zones.eventId, zones.id], set: zone });
  });
}

export function upsertAssignment(
  database: Database,
  { eventId, userId }: { eventId: string; userId: string },
  assignment: PlatformAssignment,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await getEvent(transaction, eventId);
    await assertUserExists(transaction, userId);
    await transaction
      .insert(assignments)
      .values({ eventId, userId, ...assignment })
      .onConflictDoUpdate({ target: [assignments.userId, assignments.eventId], set: assignment });
  });
}
