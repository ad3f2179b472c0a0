import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import type { ColorPair } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  colorPair?: ColorPair;
  dotColor?: string;
}

export function Badge({ label, colorPair, dotColor }: BadgeProps): ReactElement {
  const { colors } = useColorTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colorPair?.background ?? colors.surfaceMuted }]}>
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <Text variant="badge" color={colorPair?.text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  label: { flexShrink: 1 },
});
