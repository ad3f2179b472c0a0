import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toggle } from '@/components/inputs/Toggle';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { IconCircle } from '@/components/primitives/IconCircle';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

interface RowTitleProps {
  icon: IconName;
  label: string;
}

interface SwitchRowProps extends RowTitleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowIcon icon={icon} />
      <Text variant="input" style={styles.label}>
        {label}
      </Text>
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

interface ValueRowProps extends RowTitleProps {
  value: string;
  onPress(): void;
}

export function ValueRow({ icon, label, value, onPress }: ValueRowProps): ReactElement {
  const { colors } = useColorTheme();
  return (
    <Touchable label={`${label}, ${value}`} onPress={onPress} style={styles.row}>
      <RowIcon icon={icon} />
      <View style={styles.labelAndValue}>
        <Text variant="input">{label}</Text>
        <Text color={colors.textMuted}>{value}</Text>
      </View>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

/** Large text needs the icon's width. */
function RowIcon({ icon }: { icon: IconName }): ReactElement | null {
  return useLayoutSize().hasLargeText ? null : <IconCircle name={icon} size={36} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
  labelAndValue: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
