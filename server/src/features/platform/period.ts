import type { FieldError } from '../../http/problem.js';
import { parseEventTime } from '../events/event-time.js';

/** Earlier instants have no use here, and PostgreSQL rejects ISO 8601's year 0. */
const EARLIEST_TIME = new Date('1970-01-01T00:00:00Z');
const LATEST_TIME = new Date('9999-12-31T23:59:59.999Z');

interface TimeField {
  field: string;
  isoTime: string;
}

type PeriodResult = { start: Date; end: Date; error?: never } | { error: FieldError };

export function parsePeriod(from: TimeField, to: TimeField, timezone: string): PeriodResult {
  const start = parseTimeField(from, timezone);
  if (!(start instanceof Date)) return { error: start };
  const end = parseTimeField(to, timezone);
  if (!(end instanceof Date)) return { error: end };
  if (end < start) return { error: { field: to.field, message: `Must not precede ${from.field}` } };
  return { start, end };
}

function parseTimeField({ field, isoTime }: TimeField, timezone: string): Date | FieldError {
  const time = parseEventTime(isoTime, timezone);
  if (!time) {
    return { field, message: `Is ambiguous or does not exist in ${timezone}; add a UTC offset` };
  }
  if (time < EARLIEST_TIME || time > LATEST_TIME) {
    return { field, message: 'Must lie in the years 1970 to 9999, in UTC' };
  }
  return time;
}
