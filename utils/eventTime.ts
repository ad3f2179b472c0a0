// This build holds five years of timezone rules on each side of its release, in 44 KB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';

import type { Event } from '@/types/api';
import type { Translator } from '@/utils/i18n';

/** An ISO 8601 string, or milliseconds since the epoch. */
type Instant = string | number;

export function formatTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('HH:mm');
}

export function formatWeekdayAndDate(
  instant: Instant,
  timezone: string,
  { t, language }: Translator,
): string {
  return moment.tz(instant, timezone).locale(language).format(t('formats.weekdayAndDate'));
}

/** Names a shared month or year once: "10 – 12 Jan 2027". */
export function formatEventDates(event: Event, { t, language }: Translator): string {
  const start = moment.tz(event.startsAt, event.timezone).locale(language);
  // An event that ends at midnight does not take place on the following day.
  const end = moment.tz(event.endsAt, event.timezone).subtract(1, 'ms').locale(language);
  const endText = end.format(t('formats.date'));

  if (start.isSame(end, 'day')) return endText;
  if (start.isSame(end, 'month')) return `${start.format(t('formats.day'))} – ${endText}`;
  if (start.isSame(end, 'year')) return `${start.format(t('formats.dayAndMonth'))} – ${endText}`;
  return `${start.format(t('formats.date'))} – ${endText}`;
}

export function isEventOngoing(event: Event, nowMs: number): boolean {
  return Date.parse(event.startsAt) <= nowMs && nowMs < Date.parse(event.endsAt);
}

export function formatEventStatus(event: Event, nowMs: number, { t }: Translator): string {
  if (isEventOngoing(event, nowMs)) return t('events.ongoing');
  if (nowMs >= Date.parse(event.endsAt)) return t('events.ended');

  const startDay = moment.tz(event.startsAt, event.timezone).startOf('day');
  const count = startDay.diff(moment.tz(nowMs, event.timezone).startOf('day'), 'days');
  return count > 0
    ? t('events.startsInDays', { count })
    : t('events.startsToday', { time: formatTime(event.startsAt, event.timezone) });
}

/** The first millisecond of the next day in `timezone`. It identifies the day of `instant`. */
export function getDayEndMs(instant: Instant, timezone: string): number {
  return moment.tz(instant, timezone).endOf('day').valueOf() + 1;
}

export function getElapsedMinutes(from: Instant, to: Instant): number {
  return moment(to).diff(from, 'minutes');
}
