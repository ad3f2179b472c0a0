import { and, desc, eq, gte, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/database.js';
import { checks, events, guardZones, shifts, zones } from '../../db/schema.js';
import { createValidationError } from '../../http/problem.js';
import { getStartOfDay } from '../events/event-time.js';
import { createOutOfScopeError } from '../events/scope.js';
import type { ShiftTotals } from '../shifts/shifts.schemas.js';
import { checkZoneJoin, recordedCheckColumns, splitPage } from './check-page.js';
import type { CheckPage, CheckQuery } from './checks.schemas.js';

const CURSOR_SEPARATOR = '_';
const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]);

export async function listTodaysChecks(
  executor: Executor,
  userId: string,
  { shiftId, verdict, cursor, limit }: CheckQuery,
): Promise<CheckPage> {
  const shift = await findShiftInScope(executor, userId, shiftId);
  if (!shift) throw createOutOfScopeError();

  const rows = await executor
    .select(recordedCheckColumns)
    .from(checks)
    .innerJoin(zones, checkZoneJoin)
    .where(
      and(
        eq(checks.userId, userId),
        eq(checks.eventId, shift.eventId),
        gte(checks.scannedAt, getStartOfDay(new Date(), shift.timezone)),
        verdict === undefined ? undefined : eq(checks.verdict, verdict),
        cursor === undefined ? undefined : matchChecksAfter(cursor),
      ),
    )
    .orderBy(desc(checks.scannedAt), desc(checks.id))
    .limit(limit + 1);

  const { pageRows, nextCursor } = splitPage(rows, limit, encodeCursor);
  return {
    checks: pageRows.map((row) => ({ ...row, syncState: 'confirmed' })),
    totals: shift.totals,
    nextCursor,
  };
}

async function findShiftInScope(
  executor: Executor,
  userId: string,
  shiftId: string,
): Promise<{ eventId: string; timezone: string; totals: ShiftTotals } | undefined> {
  const [shift] = await executor
    .select({
      eventId: events.id,
      timezone: events.timezone,
      totals: { shiftId: shifts.id, allowCount: shifts.allowCount, denyCount: shifts.denyCount },
    })
    .from(shifts)
    .innerJoin(events, eq(events.id, shifts.eventId))
    .innerJoin(
      guardZones,
      and(
        eq(guardZones.userId, shifts.userId),
        eq(guardZones.eventId, shifts.eventId),
        eq(guardZones.zoneId, shifts.zoneId),
      ),
    )
    .where(and(eq(shifts.id, shiftId), eq(shifts.userId, userId)));
  return shift;
}

function encodeCursor({ scannedAt, id }: { scannedAt: Date; id: string }): string {
  return [scannedAt.getTime(), id].join(CURSOR_SEPARATOR);
}

function matchChecksAfter(cursor: string): SQL {
  const parts = cursorPartsSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!parts.success) {
    throw createValidationError([
      { field: 'cursor', message: 'Must be a nextCursor of this route' },
    ]);
  }
  const [scannedAtMs, id] = parts.data;
  return sql`(${checks.scannedAt}, ${checks.id}) < (${new Date(Number(scannedAtMs))}, ${id})`;
}
