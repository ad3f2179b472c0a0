import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { spacing } from '@/constants/layout';
import { LANGUAGE_NAMES } from '@/constants/preferences';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';

export function LanguageButton({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useColorTheme();
  const { t, language } = useTranslator();

  return (
    <Touchable
      label={`${t('settings.language')}, ${LANGUAGE_NAMES[language]}`}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="captionStrong" color={colors.textMuted}>
        {LANGUAGE_NAMES[language]}
      </Text>
      <Icon name="chevron-down" color={colors.textMuted} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
