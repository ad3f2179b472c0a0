import type { TextStyle } from 'react-native';

import { textVariants, type TextSpecification, type TextVariant } from '@/constants/typography';
import { useFontScale } from '@/context/fontScale';

/**
 * Applies the system text size here instead of in the platform, so that each variant has its own
 * limit and no text gets smaller than its variant. Use it with `allowFontScaling={false}`.
 */
export function useTextStyle(
  variant: TextVariant,
  maxScale: number = Infinity,
): TextStyle & { fontSize: number } {
  const specification: TextSpecification = textVariants[variant];
  const scale = Math.max(1, Math.min(useFontScale(), specification.maxScale, maxScale));
  return {
    fontFamily: specification.fontFamily,
    fontSize: Math.round(specification.fontSize * scale),
    letterSpacing: specification.letterSpacing,
    includeFontPadding: false,
  };
}
