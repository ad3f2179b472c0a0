import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { VisionCamera, type CameraDevice } from 'react-native-vision-camera';

import type { CameraViewProps } from '@/types/device';

import { QrCamera } from './QrCamera';

/**
 * The main lens of a recent Pro iPhone cannot focus under 20 cm. The `dual-wide` device, which only
 * iOS lists, switches to the ultra-wide lens at that distance.
 */
async function findBackCamera(): Promise<CameraDevice | undefined> {
  const factory = await VisionCamera.createDeviceFactory();
  const multiLensCamera = factory.cameraDevices.find(
    (device) => device.position === 'back' && device.type === 'dual-wide',
  );
  return multiLensCamera ?? factory.getDefaultCamera('back');
}

/** Does not use `useCameraDevice`, which returns `undefined` both for no camera and while loading. */
export function BackCameraView({ onUnavailable, ...props }: CameraViewProps): ReactNode {
  const [device, setDevice] = useState<CameraDevice>();

  const handleResult = useEffectEvent((backCamera: CameraDevice | undefined) =>
    backCamera ? setDevice(backCamera) : onUnavailable(),
  );
  const handleError = useEffectEvent((error: Error) => props.onError(error));

  useEffect(() => {
    let isMounted = true;
    findBackCamera().then(
      (backCamera) => isMounted && handleResult(backCamera),
      (error: Error) => isMounted && handleError(error),
    );
    return () => {
      isMounted = false;
    };
  }, []);

  return device ? <QrCamera device={device} {...props} /> : null;
}
