import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes. On iOS a message interrupts
 * the previous one unless it is queued.
 */
export function useAnnouncement(
  message: string | null | undefined,
  { isQueued = false } = {},
): void {
  useEffect(() => {
    if (!message) return;
    if (isQueued && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isQueued]);
}
