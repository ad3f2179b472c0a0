import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { StatusMessage } from '@/components/feedback/StatusMessage';
import type { IconName } from '@/components/primitives/Icon';
import { useTranslator } from '@/context/translator';
import type { CameraProblem as Problem } from '@/hooks/scanner/useCameraControls';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

const ICONS: Record<Problem, IconName> = {
  permissionUndetermined: 'qrcode-scan',
  permissionDenied: 'camera-off-outline',
  unavailable: 'camera-off-outline',
  failed: 'alert-circle-outline',
};

interface CameraProblemProps {
  problem: Problem;
  onResolve(): void;
}

/** Says why there is no camera image, with the button that can bring it back. */
export function CameraProblem({ problem, onResolve }: CameraProblemProps): ReactElement {
  const { t } = useTranslator();
  const { isCompact } = useLayoutSize();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage
          icon={isCompact ? null : ICONS[problem]}
          title={t(`camera.${problem}.title`)}
          body={t(`camera.${problem}.body`)}
        />
      </ScrollView>
      <Button label={t(`camera.${problem}.action`)} onPress={onResolve} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
