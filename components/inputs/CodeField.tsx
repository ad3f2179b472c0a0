import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { CODE_LENGTH } from '@/utils/formSchemas';

interface CodeFieldProps {
  value: string;
  hasError: boolean;
  onChangeText(text: string): void;
}

/** One transparent input over six boxes, so that paste and autofill work. */
export function CodeField({ value, hasError, onChangeText }: CodeFieldProps): ReactElement {
  const { colors, isDark } = useColorTheme();
  const { t } = useTranslator();
  const restingBorderColor = hasError && value === '' ? colors.denyText : colors.border;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: restingBorderColor },
              index === value.length && { borderColor: colors.accent, borderWidth: 2 },
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.field')}
        value={value}
        onChangeText={onChangeText}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
