import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KeyboardAvoidingScreen } from '@/components/layout/KeyboardAvoidingScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Text } from '@/components/primitives/Text';
import { CodeForm } from '@/components/signIn/CodeForm';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useAppSelector } from '@/store/hooks';

export default function CodeRoute(): ReactElement | null {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const { hasLargeText } = useLayoutSize();
  const email = useAppSelector((state) => state.session.challengeEmail);
  if (!email) return null;

  // In large text these would push the field under the keyboard, so they follow it.
  const instructions = (
    <Text color={colors.textMuted} style={styles.instructions}>
      {t('code.sentTo')} <Text variant="bodyStrong">{email}</Text>. {t('code.onlyOnce')}
    </Text>
  );

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader title={t('code.title')} />
      <ScrollContent>
        {!hasLargeText && instructions}
        <CodeForm email={email} />
        {hasLargeText && instructions}
      </ScrollContent>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  instructions: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
});
