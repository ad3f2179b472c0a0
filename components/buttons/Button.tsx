import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { Spinner } from '@/components/primitives/Spinner';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { controlSize, radius, spacing } from '@/constants/layout';
import type { ColorPair, ThemeColors } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const { background, text } = getButtonColors(variant, isDisabled, useColorTheme().colors);

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor: background }]}
    >
      {isLoading ? <Spinner color={text} /> : icon && <Icon name={icon} color={text} size={22} />}
      <Text variant="button" color={text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
  colors: ThemeColors,
): ColorPair {
  if (variant === 'link') {
    return { background: 'transparent', text: isDisabled ? colors.textMuted : colors.accentText };
  }
  if (isDisabled) return { background: colors.surfaceMuted, text: colors.textMuted };
  return {
    primary: { background: colors.accent, text: colors.onAccent },
    secondary: { background: colors.surfaceMuted, text: colors.text },
    destructive: { background: colors.denySurface, text: colors.denyText },
  }[variant];
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 168,
    minHeight: controlSize.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.largePanel,
  },
  label: { flexShrink: 1 },
});
