import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getLineHeight, type TextVariant } from '@/constants/typography';
import { useColorTheme } from '@/context/theme';
import { useTextStyle } from '@/hooks/ui/useTextStyle';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Lowers the variant's limit for the system text size. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color,
  isCentered = false,
  maxScale,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useColorTheme();
  const textStyle = useTextStyle(variant, maxScale);

  return (
    <NativeText
      allowFontScaling={false}
      style={[
        textStyle,
        {
          color: color ?? colors.text,
          // Without "left", an Arabic name would move to the other side of its row.
          textAlign: isCentered ? 'center' : 'left',
          fontVariant: ['tabular-nums'],
          lineHeight: getLineHeight(textStyle.fontSize),
        },
        style,
      ]}
      {...textProps}
    />
  );
}
