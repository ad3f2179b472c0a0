import { router } from 'expo-router';
import { useCallback, useState, type Dispatch, type SetStateAction } from 'react';

import { useServices } from '@/context/services';
import { useIsScreenVisible } from '@/hooks/app/useIsScreenVisible';
import { logFailure } from '@/services/logging';
import { useAppDispatch } from '@/store/hooks';
import { handleCameraFrame } from '@/store/thunks/reads';
import type { CameraPermissionStatus, CameraViewProps } from '@/types/device';

import { useCameraPermission } from './useCameraPermission';

type RunStatus = 'starting' | 'running' | 'unavailable' | 'failed';

export type CameraProblem =
  'permissionUndetermined' | 'permissionDenied' | 'unavailable' | 'failed';

export interface CameraControls {
  /** Null while the camera view must not be mounted. */
  viewProps: Omit<CameraViewProps, 'focusPoint'> | null;
  problem: CameraProblem | null;
  isRunning: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  zoom: number;
  resolveProblem(): void;
  toggleTorch(): void;
  setZoom: Dispatch<SetStateAction<number>>;
}

export function useCameraControls(): CameraControls {
  const dispatch = useAppDispatch();
  const { systemSettings } = useServices().device;
  const isActive = useIsScreenVisible();
  const permission = useCameraPermission();
  const [runStatus, setRunStatus] = useState<RunStatus>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);

  // Another app that held the camera has usually released it by the time the guard returns.
  const hasStopped = runStatus === 'failed' || runStatus === 'unavailable';
  if (hasStopped && !isActive) setRunStatus('starting');

  const onCodesRead = useCallback(
    (codes: string[]) => {
      if (isActive) dispatch(handleCameraFrame(codes));
    },
    [isActive, dispatch],
  );
  const onStarted = useCallback((capabilities: { hasTorch: boolean }) => {
    setHasTorch(capabilities.hasTorch);
    setRunStatus('running');
  }, []);
  const onUnavailable = useCallback(() => setRunStatus('unavailable'), []);
  const onError = useCallback((error: Error) => {
    logFailure('The camera')(error);
    setRunStatus('failed');
  }, []);

  const problem = getCameraProblem(permission.status, runStatus);
  const resolutions: Record<CameraProblem, () => void> = {
    permissionUndetermined: permission.request,
    permissionDenied: () => void systemSettings.open().catch(logFailure('Opening the settings')),
    unavailable: () => router.navigate('/manual-entry'),
    failed: () => setRunStatus('starting'),
  };

  return {
    viewProps:
      permission.status === 'granted' && !problem
        ? { isActive, isTorchOn, zoom, onCodesRead, onStarted, onUnavailable, onError }
        : null,
    problem,
    isRunning: runStatus === 'running',
    hasTorch,
    isTorchOn,
    zoom,
    resolveProblem() {
      if (problem) resolutions[problem]();
    },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    setZoom,
  };
}

function getCameraProblem(
  permissionStatus: CameraPermissionStatus | null,
  runStatus: RunStatus,
): CameraProblem | null {
  if (permissionStatus === 'undetermined') return 'permissionUndetermined';
  if (permissionStatus === 'denied') return 'permissionDenied';
  return runStatus === 'unavailable' || runStatus === 'failed' ? runStatus : null;
}
