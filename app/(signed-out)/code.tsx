import type { ReactElement } from 'react';

import { KeyboardAvoidingScreen } from '@/components/layout/KeyboardAvoidingScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CodeForm } from '@/components/signIn/CodeForm';
import { useTranslator } from '@/context/translator';
import { useAppSelector } from '@/store/hooks';

export default function CodeRoute(): ReactElement | null {
  const { t } = useTranslator();
  const email = useAppSelector((state) => state.session.challengeEmail);
  if (!email) return null;

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader title={t('code.title')} />
      <CodeForm email={email} />
    </KeyboardAvoidingScreen>
  );
}
