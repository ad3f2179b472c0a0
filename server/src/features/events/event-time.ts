import { Temporal } from 'temporal-polyfill';

const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

export function isIanaTimezone(timezone: string): boolean {
  // Temporal also accepts a bare offset or a whole timestamp, which the app cannot use.
  if (!/^[a-z][\w+/-]*$/i.test(timezone)) return false;
  try {
    Temporal.Now.zonedDateTimeISO(timezone);
    return true;
  } catch {
    return false;
  }
}

export function getStartOfDay(instant: Date, timezone: string): Date {
  const zoned = Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(
    timezone,
  );
  return new Date(zoned.startOfDay().epochMilliseconds);
}

/**
 * Reads an ISO 8601 time, in `timezone` when it has no offset. Returns undefined for a local time
 * that a clock change skips or repeats.
 */
export function parseEventTime(isoTime: string, timezone: string): Date | undefined {
  if (UTC_OFFSET_SUFFIX.test(isoTime)) return new Date(isoTime);
  try {
    const zoned = Temporal.PlainDateTime.from(isoTime).toZonedDateTime(timezone, {
      disambiguation: 'reject',
    });
    return new Date(zoned.epochMilliseconds);
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}
