import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraPreview } from '@/components/camera/CameraPreview';
import { ResultOverlay } from '@/components/result/ResultOverlay';
import { spacing } from '@/constants/layout';
import { darkColors } from '@/constants/palette';
import { FontScaleLimit } from '@/context/fontScale';
import { ColorThemeProvider } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useIsScreenVisible } from '@/hooks/app/useIsScreenVisible';
import { useTotalsPolling } from '@/hooks/checks/useTotalsPolling';
import { useCameraControls } from '@/hooks/scanner/useCameraControls';
import { useKeepAwake } from '@/hooks/scanner/useKeepAwake';
import { useVerdictVisibility } from '@/hooks/scanner/useVerdictVisibility';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBottomPadding } from '@/hooks/ui/useBottomPadding';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useTapDelay } from '@/hooks/ui/useTapDelay';
import { usePreferences } from '@/hooks/usePreferences';
import { useAppSelector } from '@/store/hooks';
import { selectIsResultOpen } from '@/store/selectors';
import type { ActiveShift } from '@/types/session';

import { HardwareScannerInput } from './HardwareScannerInput';
import { ScanArea } from './ScanArea';
import { ScannerActions } from './ScannerActions';
import { ScannerHeader } from './ScannerHeader';

/** The Result is an overlay here, so the camera keeps running and the next scan is immediate. */
export function Scanner({ shift }: { shift: ActiveShift }): ReactElement {
  const { t } = useTranslator();
  const camera = useCameraControls();
  const isFocused = useIsFocused();
  const isVisible = useIsScreenVisible();
  const { isCompact } = useLayoutSize();
  const [{ isHardwareScannerEnabled }] = usePreferences();
  const isReady = useAppSelector((state) => state.scan.step.phase === 'ready');
  const isResultOpen = useAppSelector(selectIsResultOpen);
  // No other screen may open during a verification, or it would cover the verdict.
  const isTappable = useTapDelay(isReady);
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomPadding();
  useVerdictVisibility();
  useKeepAwake();
  useTotalsPolling(shift);
  // The totals are spoken after the Result closes, so that they do not interrupt the verdict.
  useAnnouncement(isReady && isVisible ? t('scanner.totals', shift.totals) : null, {
    isQueued: true,
  });

  return (
    <ColorThemeProvider preference="dark">
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {camera.viewProps && (
          <CameraPreview viewProps={camera.viewProps} onZoomChange={camera.setZoom} />
        )}
        <View
          aria-hidden={isResultOpen}
          style={[styles.controls, { paddingTop, paddingBottom }, !isTappable && styles.inert]}
        >
          <FontScaleLimit maxScale={isCompact ? 1.1 : 1.25}>
            <ScannerHeader shift={shift} />
            <ScanArea camera={camera} />
            <ScannerActions event={shift.event} />
          </FontScaleLimit>
        </View>
        {isResultOpen && <ResultOverlay timezone={shift.event.timezone} />}
        {isHardwareScannerEnabled && isVisible && <HardwareScannerInput />}
      </View>
    </ColorThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  controls: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  inert: { pointerEvents: 'box-only' },
});
