import { and, eq } from 'drizzle-orm';
import { checks, zones } from '../../db/schema.js';

/** The columns of recordedCheckSchema; join `zones` on `checkZoneJoin`. */
export const recordedCheckColumns = {
  id: checks.id,
  shiftId: checks.shiftId,
  eventId: checks.eventId,
  zoneId: checks.zoneId,
  zoneName: zones.name,
  tokenHash: checks.tokenHash,
  inputMethod: checks.inputMethod,
  scannedAt: checks.scannedAt,
  verdict: checks.verdict,
  reason: checks.reason,
  attendeeName: checks.attendeeName,
  category: checks.category,
  sessionLabel: checks.sessionLabel,
  validFrom: checks.validFrom,
};

export const checkZoneJoin = and(eq(zones.eventId, checks.eventId), eq(zones.id, checks.zoneId));

/** Takes the rows of a query limited to `limit + 1`; the extra row shows that a page follows. */
export function splitPage<Row>(
  rows: Row[],
  limit: number,
  encodeCursor: (lastRow: Row) => string,
): { pageRows: Row[]; nextCursor: string | null } {
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  return { pageRows, nextCursor: lastRow && rows.length > limit ? encodeCursor(lastRow) : null };
}
