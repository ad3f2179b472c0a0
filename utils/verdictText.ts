import type { VerdictResponse } from '@/types/api';
import {
  formatTime,
  formatWeekdayAndDate,
  getDayEndMs,
  getElapsedMinutes,
} from '@/utils/eventTime';
import type { Translator } from '@/utils/i18n';

export function formatDenyReason(
  { reason, validFrom }: Pick<VerdictResponse, 'reason' | 'validFrom'>,
  timezone: string,
  { t }: Translator,
): string | null {
  if (reason === 'OK') return null;
  return t(`reasons.${reason}`, validFrom ? { time: formatTime(validFrom, timezone) } : {});
}

/** The day on which a pass becomes valid, unless that is today in the event's timezone. */
export function formatValidFromDate(
  { validFrom, serverTime }: VerdictResponse,
  timezone: string,
  translator: Translator,
): string | null {
  if (!validFrom) return null;
  const isToday = getDayEndMs(validFrom, timezone) === getDayEndMs(serverTime, timezone);
  return isToday ? null : formatWeekdayAndDate(validFrom, timezone, translator);
}

export function formatPreviousAllow(
  { previousAllowAt, serverTime }: VerdictResponse,
  { t }: Translator,
): string | null {
  if (!previousAllowAt) return null;
  const minuteCount = getElapsedMinutes(previousAllowAt, serverTime);
  return minuteCount < 1 ? t('result.justNow') : t('result.minutesAgo', { minuteCount });
}

/** Everything that a Result shows, most important first, for a screen reader. */
export function formatVerdictAnnouncement(
  response: VerdictResponse,
  timezone: string,
  translator: Translator,
): string {
  const previousAllow = formatPreviousAllow(response, translator);
  return [
    translator.t(`verdicts.${response.verdict}`),
    formatDenyReason(response, timezone, translator),
    formatValidFromDate(response, timezone, translator),
    previousAllow && `${translator.t('result.repeatEntry')} ${previousAllow}`,
    response.attendeeName,
    response.category,
    response.sessionLabel,
  ]
    .filter(Boolean)
    .join('. ');
}
