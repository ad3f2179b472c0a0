import type { ReactElement } from 'react';

import { KeyboardAvoidingScreen } from '@/components/layout/KeyboardAvoidingScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ManualEntryForm } from '@/components/scanner/ManualEntryForm';
import { useTranslator } from '@/context/translator';
import { useAppSelector } from '@/store/hooks';
import { selectShift } from '@/store/selectors';

export default function ManualEntryRoute(): ReactElement | null {
  const { t } = useTranslator();
  const shift = useAppSelector(selectShift);
  if (!shift) return null;

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader
        title={t('manualEntry.title')}
        subtitle={`${shift.zone.name} · ${shift.event.name}`}
      />
      <ManualEntryForm />
    </KeyboardAvoidingScreen>
  );
}
