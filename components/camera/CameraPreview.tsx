import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '@/context/services';
import type { CameraViewProps, Point } from '@/types/device';

import { FocusRing } from './FocusRing';

const MIN_ZOOM = 1;
const MAX_ZOOM = 5;

interface CameraPreviewProps {
  viewProps: Omit<CameraViewProps, 'focusPoint'>;
  onZoomChange(update: (zoom: number) => number): void;
}

/** The camera image, with pinch to zoom and tap to focus. */
export function CameraPreview({ viewProps, onZoomChange }: CameraPreviewProps): ReactElement {
  const { View: CameraView } = useServices().device.camera;
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);

  const pinch = Gesture.Pinch()
    .withTestId('camera-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      onZoomChange((zoom) => Math.min(Math.max(zoom * scaleChange, MIN_ZOOM), MAX_ZOOM)),
    );
  const tap = Gesture.Tap()
    .withTestId('camera-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => setFocusPoint({ x, y }));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView {...viewProps} focusPoint={focusPoint} />
        {focusPoint && <FocusRing point={focusPoint} />}
      </View>
    </GestureDetector>
  );
}
