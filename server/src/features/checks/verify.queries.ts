/**
 * The statements of a scan. They are named, so each connection plans them once, and they bypass
 * the query builder, whose cost for each call is measurable here.
 */
import type { Pool } from 'pg';
import type { InputMethod } from '../../domain.js';
import type { ShiftTotals } from '../shifts/shifts.schemas.js';
import type { CheckOutcome } from './checks.schemas.js';
import type { Pass } from './verdict.js';

const REPEAT_ENTRY_WINDOW_MS = 30 * 60 * 1000;

interface Scan {
  checkId: string;
  shiftId: string;
  userId: string;
  eventId: string;
  zoneId: string;
  tokenHash: string;
}

interface Decision extends CheckOutcome {
  checkedAt: Date;
  previousAllowAt: Date | null;
}

interface StoredCheck extends Decision {
  totals: ShiftTotals;
}

interface ScanContext {
  /** Null when the shift is not the guard's, does not match the scan, or left the assignment. */
  scope: { shiftStartedAt: Date; allowedCategories: string[] } | null;
  pass: Pass | null;
  photoId: string | null;
  previousAllowAt: Date | null;
}

/** The columns of a left join are all set or all null. */
type LeftJoined<Columns> = Columns | Record<keyof Columns, null>;

type ScanContextRow = LeftJoined<NonNullable<ScanContext['scope']>> &
  LeftJoined<Pass> &
  Pick<ScanContext, 'photoId' | 'previousAllowAt'>;

const SELECT_SCAN_CONTEXT = `
  select scope.*, pass.*,
    (select id from photos where token_hash = $6 and event_id = $4) as "photoId",
    (select checked_at from checks
      where token_hash = $6 and event_id = $4 and zone_id = $5 and verdict = 'ALLOW'
        and checked_at > $7
      order by checked_at desc limit 1) as "previousAllowAt"
  from sessions
  left join (
    select started_at as "shiftStartedAt", allowed_categories as "allowedCategories"
    from shifts join guard_zones using (user_id, event_id, zone_id)
    where shifts.id = $2 and user_id = $3 and event_id = $4 and zone_id = $5
  ) scope on true
  left join (
    select event_id as "eventId", attendee_name as "attendeeName", category,
      session_label as "sessionLabel", status, valid_from as "validFrom", valid_to as "validTo",
      zone_ids as "zoneIds"
    from passes where token_hash = $6
    order by event_id = $4 desc limit 1
  ) pass on true
  where sessions.id = $1`;

/** Returns undefined when the session has ended. This event's pass wins over another event's. */
export async function findScanContext(
  pool: Pool,
  sessionId: string,
  { shiftId, userId, eventId, zoneId, tokenHash }: Scan,
  now: Date,
): Promise<ScanContext | undefined> {
  const windowStart = new Date(now.getTime() - REPEAT_ENTRY_WINDOW_MS);
  const { rows } = await pool.query<ScanContextRow>({
    name: 'select-scan-context',
    text: SELECT_SCAN_CONTEXT,
    values: [sessionId, shiftId, userId, eventId, zoneId, tokenHash, windowStart],
  });
  const [row] = rows;
  return (
    row && {
      scope: row.shiftStartedAt === null ? null : row,
      pass: row.eventId === null ? null : row,
      photoId: row.photoId,
      previousAllowAt: row.previousAllowAt,
    }
  );
}

const INSERT_CHECK = `
  with inserted as (
    insert into checks (id, shift_id, user_id, event_id, zone_id, token_hash, input_method,
      scanned_at, checked_at, verdict, reason, attendee_name, category, session_label,
      valid_from, previous_allow_at)
    values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
    on conflict (id) do nothing
    returning verdict
  )
  update shifts
  set allow_count = allow_count + (verdict = 'ALLOW')::int,
    deny_count = deny_count + (verdict = 'DENY')::int
  from inserted
  where shifts.id = $2
  returning id as "shiftId", allow_count as "allowCount", deny_count as "denyCount"`;

/**
 * Stores the check and counts it in one statement, so neither can happen without the other.
 * Returns undefined, and counts nothing, when the check id is already stored.
 */
export async function insertCheck(
  pool: Pool,
  scan: Scan,
  input: { inputMethod: InputMethod; scannedAt: Date },
  decision: Decision,
): Promise<StoredCheck | undefined> {
  const { rows } = await pool.query<ShiftTotals>({
    name: 'insert-check',
    text: INSERT_CHECK,
    values: [
      scan.checkId,
      scan.shiftId,
      scan.userId,
      scan.eventId,
      scan.zoneId,
      scan.tokenHash,
      input.inputMethod,
      input.scannedAt,
      decision.checkedAt,
      decision.verdict,
      decision.reason,
      decision.attendeeName,
      decision.category,
      decision.sessionLabel,
      decision.validFrom,
      decision.previousAllowAt,
    ],
  });
  const [totals] = rows;
  return totals && { ...decision, totals };
}

const SELECT_STORED_CHECK = `
  select verdict, reason, attendee_name as "attendeeName", category,
    session_label as "sessionLabel", valid_from as "validFrom", checked_at as "checkedAt",
    previous_allow_at as "previousAllowAt",
    json_build_object('shiftId', shift_id, 'allowCount', allow_count, 'denyCount', deny_count)
      as totals
  from checks join shifts on shifts.id = checks.shift_id
  where checks.id = $1 and shift_id = $2 and token_hash = $3`;

/** Returns undefined when the id is stored with another shift or token. */
export async function findStoredCheck(
  pool: Pool,
  { checkId, shiftId, tokenHash }: Scan,
): Promise<StoredCheck | undefined> {
  const { rows } = await pool.query<StoredCheck>({
    name: 'select-stored-check',
    text: SELECT_STORED_CHECK,
    values: [checkId, shiftId, tokenHash],
  });
  return rows[0];
}
