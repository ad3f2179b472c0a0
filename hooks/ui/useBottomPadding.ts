import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';

/** The padding below the last element of a screen, which clears the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
}
