import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/primitives/Text';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';

import { Sheet } from './Sheet';

interface SignOutSheetProps {
  unsentCheckCount: number;
  onConfirm(): void;
  onCancel(): void;
}

export function SignOutSheet({
  unsentCheckCount: count,
  onConfirm,
  onCancel,
}: SignOutSheetProps): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const hasUnsentChecks = count > 0;

  return (
    <Sheet
      title={hasUnsentChecks ? t('signOut.pendingTitle', { count }) : t('signOut.title')}
      onClose={onCancel}
    >
      <Text color={colors.textMuted} isCentered>
        {hasUnsentChecks ? t('signOut.pendingBody', { count }) : t('signOut.body')}
      </Text>
      <Button
        label={t('signOut.cancel')}
        variant={hasUnsentChecks ? 'primary' : 'secondary'}
        onPress={onCancel}
      />
      <Button
        label={t(hasUnsentChecks ? 'signOut.submitAndDelete' : 'signOut.submit')}
        variant="destructive"
        onPress={onConfirm}
      />
    </Sheet>
  );
}
