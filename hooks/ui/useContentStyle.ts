import type { ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

import { useBottomPadding } from './useBottomPadding';

/** The content container style of a scrolling screen. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: useBottomPadding(),
  };
}
