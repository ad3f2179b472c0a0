import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { type Database, type Executor, runInTransaction } from '../../db/database.js';
import { guardZones, shifts, users } from '../../db/schema.js';
import type { Session } from '../auth/session-token.js';
import { createOutOfScopeError, rethrowErasureAsOutOfScope } from '../events/scope.js';
import type { OpenShiftRequest, Shift } from './shifts.schemas.js';

const shiftColumns = {
  id: shifts.id,
  userId: shifts.userId,
  eventId: shifts.eventId,
  zoneId: shifts.zoneId,
  startedAt: shifts.startedAt,
  endedAt: shifts.endedAt,
  allowCount: shifts.allowCount,
  denyCount: shifts.denyCount,
};

export function openShift(
  database: Database,
  session: Session,
  { id, eventId, zoneId }: OpenShiftRequest,
): Promise<Shift> {
  const { userId } = session;
  return runInTransaction(database, async (transaction) => {
    // Serialises this guard's requests, since only one of their shifts may be open.
    await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');

    const assignedZoneCount = await transaction.$count(
      guardZones,
      and(
        eq(guardZones.userId, userId),
        eq(guardZones.eventId, eventId),
        eq(guardZones.zoneId, zoneId),
      ),
    );
    if (assignedZoneCount === 0) throw createOutOfScopeError();

    const [stored] = await transaction.select(shiftColumns).from(shifts).where(eq(shifts.id, id));
    if (stored?.userId === userId && stored.eventId === eventId && stored.zoneId === zoneId) {
      return stored;
    }

    await closeOpenShifts(transaction, eq(shifts.userId, userId));
    const [opened] = await transaction
      .insert(shifts)
      .values({ id, userId, sessionId: session.id, eventId, zoneId, startedAt: new Date() })
      .onConflictDoNothing()
      .returning(shiftColumns)
      .catch(rethrowErasureAsOutOfScope);
    // The id belongs to another guard's shift or to another zone.
    if (!opened) throw createOutOfScopeError();
    return opened;
  });
}

/** Needs no assignment: a guard who has lost a zone can still end their own shift there. */
export async function closeShift(
  executor: Executor,
  userId: string,
  shiftId: string,
): Promise<Shift> {
  const [shift] = await executor
    .update(shifts)
    .set({ endedAt: sql`coalesce(${shifts.endedAt}, ${new Date()})` })
    .where(and(eq(shifts.id, shiftId), eq(shifts.userId, userId)))
    .returning(shiftColumns);
  if (!shift) throw createOutOfScopeError();
  return shift;
}

export async function closeOpenShifts(executor: Executor, condition: SQL): Promise<void> {
  await executor
    .update(shifts)
    .set({ endedAt: new Date() })
    .where(and(condition, isNull(shifts.endedAt)));
}
