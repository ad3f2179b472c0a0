import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { getLineHeight } from '@/constants/typography';
import { useColorTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useTextStyle } from '@/hooks/ui/useTextStyle';

const LABEL_TOP = 10;

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  errorMessage?: string;
  variant?: 'input' | 'token';
  accessory?: ReactNode;
}

/** One row of a `CardGroup`. It never corrects or capitalises what is typed. */
export function TextField({
  label,
  errorMessage,
  variant = 'input',
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useColorTheme();
  const [isFocused, setIsFocused] = useState(false);
  const textStyle = useTextStyle(variant);
  const labelHeight = getLineHeight(useTextStyle('caption').fontSize);
  useAnnouncement(errorMessage);

  const restingLabelColor = isFocused ? colors.accentText : colors.textMuted;

  return (
    <View>
      <View style={styles.row}>
        {/* The input lies under its label, so that the whole row is its target. */}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.accentText}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            textStyle,
            styles.input,
            { color: colors.text, paddingTop: LABEL_TOP + labelHeight + spacing.xs },
          ]}
          {...inputProps}
        />
        <Text
          aria-hidden
          variant="caption"
          numberOfLines={1}
          color={errorMessage ? colors.denyText : restingLabelColor}
          style={styles.label}
        >
          {label}
        </Text>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {errorMessage && (
        <Text role="alert" variant="captionStrong" color={colors.denyText} style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    // The label's colour shows the focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  label: { position: 'absolute', top: LABEL_TOP, left: spacing.lg, pointerEvents: 'none' },
  accessory: { paddingRight: spacing.xs },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
