import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { checks, users, zones } from '../../db/schema.js';
import { checkZoneJoin, recordedCheckColumns, splitPage } from '../checks/check-page.js';
import { getEvent } from './lookups.js';
import type { AuditPage, AuditQuery } from './platform.schemas.js';

export async function listAuditChecks(
  executor: Executor,
  eventId: string,
  { cursor, limit }: AuditQuery,
): Promise<AuditPage> {
  await getEvent(executor, eventId);
  const rows = await executor
    .select({
      sequenceNumber: checks.sequenceNumber,
      check: {
        ...recordedCheckColumns,
        checkedAt: checks.checkedAt,
        guardId: users.id,
        guardName: users.displayName,
      },
    })
    .from(checks)
    .innerJoin(zones, checkZoneJoin)
    .innerJoin(users, eq(users.id, checks.userId))
    .where(and(eq(checks.eventId, eventId), gt(checks.sequenceNumber, Number(cursor ?? 0))))
    .orderBy(checks.sequenceNumber)
    .limit(limit + 1);

  const { pageRows, nextCursor } = splitPage(rows, limit, (row) => String(row.sequenceNumber));
  return { checks: pageRows.map(({ check }) => check), nextCursor };
}
