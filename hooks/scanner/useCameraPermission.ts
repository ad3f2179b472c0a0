import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { logFailure } from '@/services/logging';
import type { CameraPermissionStatus } from '@/types/device';

interface CameraPermission {
  /** Null until it is read. */
  status: CameraPermissionStatus | null;
  request(): void;
}

export function useCameraPermission(): CameraPermission {
  const { camera } = useServices().device;
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<CameraPermissionStatus | null>(null);
  const [hasRequested, setHasRequested] = useState(false);

  // The guard may have changed it in the system settings.
  useEffect(() => {
    if (!isForeground) return;
    camera.getPermissionStatus().then(setStatus, logFailure('Reading the camera permission'));
  }, [camera, isForeground]);

  return {
    // Android still reports `undetermined` after one denial.
    status: status === 'undetermined' && hasRequested ? 'denied' : status,
    request() {
      camera
        .requestPermission()
        .then((isGranted) => setStatus(isGranted ? 'granted' : 'denied'))
        .catch(logFailure('Requesting the camera permission'))
        .finally(() => setHasRequested(true));
    },
  };
}
