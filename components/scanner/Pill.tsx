import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cameraPanelStyle } from '@/components/camera/cameraPanel';
import { Text, type TextProps } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';

interface PillProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  leading?: ReactNode;
  backgroundColor?: string;
}

/** A short status over the camera image. */
export function Pill({ label, leading, variant, color, backgroundColor }: PillProps): ReactElement {
  return (
    <View style={[cameraPanelStyle, styles.pill, backgroundColor ? { backgroundColor } : null]}>
      {leading}
      <Text variant={variant} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.panel,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
