import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { controlSize } from '@/constants/layout';

interface TouchableProps extends PressableProps {
  /** The screen reader's name for the control. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a thumb-sized target and a pressed state. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: controlSize.minimum, minHeight: controlSize.minimum },
  pressed: { opacity: 0.65 },
});
