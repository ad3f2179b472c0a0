import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { radius } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Leaves out the filled circle, for use inside a field. */
  isPlain?: boolean;
}

export function IconButton({ label, icon, onPress, isPlain }: IconButtonProps): ReactElement {
  const { colors } = useColorTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name={icon} color={isPlain ? colors.textMuted : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
