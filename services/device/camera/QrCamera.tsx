import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraController,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';

import { logFailure } from '@/services/logging';
import type { CameraViewProps } from '@/types/device';

import { useQrOutput } from './useQrOutput';

interface QrCameraProps extends Omit<CameraViewProps, 'onUnavailable'> {
  device: CameraDevice;
}

/** A new object for each start, because a stop or an interruption resets the torch and the zoom. */
interface RunningSession {
  controller: CameraController;
}

/**
 * Logs a failed command, which leaves the camera running. Returns an effect cleanup that marks the
 * command as superseded, since the camera rejects a command when a newer one replaces it.
 */
function logCommandFailure(commandName: string, command: Promise<void>): () => void {
  let isSuperseded = false;
  command.catch((error: unknown) => {
    if (!isSuperseded) {
      logFailure(`Camera command ${commandName}`)(error);
    }
  });
  return () => {
    isSuperseded = true;
  };
}

/**
 * Sets the torch and the zoom through the controller. The `torchMode` and `zoom` props apply before
 * the camera has started, and their failures reach `onError` along with the fatal ones.
 */
export function QrCamera({
  device,
  isActive,
  isTorchOn,
  zoom,
  focusPoint,
  onCodesRead,
  onStarted,
  onError,
}: QrCameraProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [session, setSession] = useState<RunningSession | null>(null);
  const qrOutput = useQrOutput(onCodesRead);
  const { hasTorch } = device;
  // On a multi-lens iPhone, factor 1 is the ultra-wide lens. Every other camera has no such value.
  const mainLensZoom = device.zoomLensSwitchFactors[0];

  useEffect(() => {
    if (!session || !hasTorch) return;
    const torchMode = isTorchOn ? 'on' : 'off';
    return logCommandFailure('setTorchMode', session.controller.setTorchMode(torchMode));
  }, [session, hasTorch, isTorchOn]);

  useEffect(() => {
    if (!session) return;
    const { minZoom, maxZoom } = session.controller;
    const zoomFactor = Math.min(Math.max(zoom * (mainLensZoom ?? 1), minZoom), maxZoom);
    return logCommandFailure('setZoom', session.controller.setZoom(zoomFactor));
  }, [session, mainLensZoom, zoom]);

  useEffect(() => {
    if (!focusPoint || !cameraRef.current?.controller) return;
    return logCommandFailure('focusTo', cameraRef.current.focusTo(focusPoint));
  }, [focusPoint]);

  function handleStarted(): void {
    const controller = cameraRef.current?.controller;
    setSession(controller ? { controller } : null);
    onStarted({ hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[qrOutput]}
      isActive={isActive}
      zoom={mainLensZoom}
      orientationSource="interface"
      allowHapticsAndSystemSoundsPlayback
      onStarted={handleStarted}
      onStopped={() => setSession(null)}
      onInterruptionEnded={() => setSession((current) => current && { ...current })}
      onError={onError}
    />
  );
}
