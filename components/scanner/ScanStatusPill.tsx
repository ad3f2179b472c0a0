import type { ReactElement } from 'react';

import { Spinner } from '@/components/primitives/Spinner';
import { cameraColors, resultColors } from '@/constants/palette';
import { useTranslator } from '@/context/translator';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useAppSelector } from '@/store/hooks';
import { selectIsResultOpen, selectIsVerifying } from '@/store/selectors';

import { Pill } from './Pill';

/** Shows a hint about the last read, the verification in progress, or else `idleLabel`. */
export function ScanStatusPill({ idleLabel }: { idleLabel: string | null }): ReactElement | null {
  const { t } = useTranslator();
  const isVerifying = useAppSelector(selectIsVerifying);
  const hint = useAppSelector((state) => (selectIsResultOpen(state) ? null : state.scan.hint));
  const hintLabel = hint && t(`scanner.${hint}`);
  useAnnouncement(hintLabel);

  if (hintLabel) {
    return (
      <Pill
        label={hintLabel}
        variant={hint === 'scanAgain' ? 'heading' : 'bodyStrong'}
        color={resultColors.notice.text}
        backgroundColor={resultColors.notice.background}
      />
    );
  }
  if (isVerifying) {
    const spinner = <Spinner color={cameraColors.highlight} />;
    return <Pill label={t('scanner.verifying')} variant="bodyStrong" leading={spinner} />;
  }
  return idleLabel ? <Pill label={idleLabel} variant="bodyStrong" /> : null;
}
