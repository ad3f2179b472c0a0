import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { CodeField } from '@/components/inputs/CodeField';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useCodeEntry, type CodeEntry } from '@/hooks/session/useCodeEntry';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

export function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslator();
  const { colors } = useColorTheme();
  const { hasLargeText } = useLayoutSize();
  const entry = useCodeEntry(email);

  // In large text these would push the field under the keyboard, so they follow it.
  const instructions = (
    <Text color={colors.textMuted} style={styles.instructions}>
      {t('code.sentTo')} <Text variant="bodyStrong">{email}</Text>. {t('code.onlyOnce')}
    </Text>
  );

  return (
    <ScrollContent>
      {!hasLargeText && instructions}
      <CodeField
        value={entry.code}
        hasError={entry.errorMessage !== null}
        onChangeText={entry.changeCode}
      />
      {!entry.isReachable && <Banner kind="offline" message={t('common.noConnection')} />}
      {entry.errorMessage && <Banner kind="error" message={entry.errorMessage} />}
      {entry.isResent && <Banner kind="success" message={t('code.resent')} />}
      <CodeAction entry={entry} />
      {hasLargeText && instructions}
    </ScrollContent>
  );
}

function CodeAction({ entry }: { entry: CodeEntry }): ReactElement {
  const { t } = useTranslator();

  if (entry.isExpired) return <Button label={t('code.backToSignIn')} onPress={router.back} />;
  if (entry.isSubmitting || entry.canSubmitAgain) {
    return (
      <Button
        label={t(entry.isSubmitting ? 'code.checking' : 'common.tryAgain')}
        variant={entry.isSubmitting ? 'link' : 'primary'}
        isLoading={entry.isSubmitting}
        isDisabled={!entry.isReachable}
        onPress={entry.submit}
      />
    );
  }

  const isCoolingDown = entry.cooldownSeconds > 0;
  const time = `0:${String(entry.cooldownSeconds).padStart(2, '0')}`;
  return (
    <Button
      label={isCoolingDown ? t('code.resendIn', { time }) : t('code.resend')}
      variant="link"
      isLoading={entry.isResending}
      isDisabled={isCoolingDown || !entry.isReachable}
      onPress={entry.resend}
    />
  );
}

const styles = StyleSheet.create({
  instructions: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
});
