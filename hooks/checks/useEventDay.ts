import { useServerNow } from '@/hooks/app/useServerNow';
import { getDayEndMs } from '@/utils/eventTime';

/** Identifies today in `timezone` by its end, and renders again at the event's midnight. */
export function useEventDay(timezone: string): number {
  return useServerNow((nowMs) => getDayEndMs(nowMs, timezone));
}
