import { useHistoryPruning } from '@/hooks/checks/useHistoryPruning';
import { usePendingCheckResend } from '@/hooks/checks/usePendingCheckResend';
import { useAccessLossRedirect } from '@/hooks/location/useAccessLossRedirect';
import { useRealtime } from '@/hooks/session/useRealtime';
import { useSessionExpiry } from '@/hooks/session/useSessionExpiry';

/** The background work of a session, in its own component so that it does not render the stack. */
export function SessionTasks(): null {
  useSessionExpiry();
  useRealtime();
  usePendingCheckResend();
  useHistoryPruning();
  useAccessLossRedirect();
  return null;
}
