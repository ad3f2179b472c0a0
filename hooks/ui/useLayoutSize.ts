import { useWindowDimensions } from 'react-native';

import { COMPACT_WINDOW_HEIGHT } from '@/constants/layout';
import { useFontScale } from '@/context/fontScale';

/** From this system text size, content that stands side by side is stacked. */
const LARGE_FONT_SCALE = 1.3;

interface LayoutSize {
  windowWidth: number;
  isCompact: boolean;
  hasLargeText: boolean;
}

export function useLayoutSize(): LayoutSize {
  const { width, height } = useWindowDimensions();
  return {
    windowWidth: width,
    isCompact: height < COMPACT_WINDOW_HEIGHT,
    hasLargeText: useFontScale() >= LARGE_FONT_SCALE,
  };
}
