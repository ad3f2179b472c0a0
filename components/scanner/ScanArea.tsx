import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TorchToggle, ZoomToggle } from '@/components/camera/CameraButtons';
import { CameraProblem } from '@/components/camera/CameraProblem';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { spacing } from '@/constants/layout';
import { useTranslator } from '@/context/translator';
import type { CameraControls } from '@/hooks/scanner/useCameraControls';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { usePreferences } from '@/hooks/usePreferences';
import { useAppSelector } from '@/store/hooks';
import { selectIsVerifying } from '@/store/selectors';

import { ScanStatusPill } from './ScanStatusPill';
import { SyncStatusPill } from './SyncStatusPill';

/** Everything between the Scanner's header and its actions. */
export function ScanArea({ camera }: { camera: CameraControls }): ReactElement {
  const { t } = useTranslator();
  const { isCompact } = useLayoutSize();
  const [{ isHardwareScannerEnabled }] = usePreferences();
  const isVerifying = useAppSelector(selectIsVerifying);

  if (camera.problem) {
    return (
      <View style={styles.area}>
        <SyncStatusPill />
        <ScanStatusPill idleLabel={isHardwareScannerEnabled ? t('scanner.hardwareReady') : null} />
        <CameraProblem problem={camera.problem} onResolve={camera.resolveProblem} />
      </View>
    );
  }

  const readyKey = isHardwareScannerEnabled ? 'scanner.hardwareReady' : 'scanner.ready';
  const statusPill = (
    <ScanStatusPill idleLabel={t(camera.isRunning ? readyKey : 'scanner.starting')} />
  );

  // Where there is room the pills have fixed slots, so that the brackets do not move.
  return (
    <View style={styles.area}>
      <View style={!isCompact && styles.syncSlot}>
        <SyncStatusPill />
      </View>
      <Viewfinder isReading={isVerifying} />
      {!isCompact && <View style={styles.statusSlot}>{statusPill}</View>}
      <View style={styles.controls}>
        <ZoomToggle camera={camera} />
        {isCompact && statusPill}
        <TorchToggle camera={camera} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  syncSlot: { minHeight: 64, pointerEvents: 'none' },
  statusSlot: { minHeight: 48, justifyContent: 'center', pointerEvents: 'none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 64,
    pointerEvents: 'box-none',
  },
});
