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
import { useAppSelector } from '@/store/hooks';

export default function CodeRoute(): ReactElement | null {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const email = useAppSelector((state) => state.session.challengeEmail);
  if (!email) return null;

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader title={t('code.title')} />
      <ScrollContent>
        <Text color={colors.textMuted} style={styles.instructions}>
          {t('code.sentTo')} <Text variant="bodyStrong">{email}</Text>. {t('code.onlyOnce')}
        </Text>
        <CodeForm email={email} />
      </ScrollContent>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  instructions: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
});
