import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';

export function SectionLabel({ label }: { label: string }): ReactElement {
  const { colors } = useColorTheme();
  return (
    <Text role="heading" variant="captionStrong" color={colors.textMuted} style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
