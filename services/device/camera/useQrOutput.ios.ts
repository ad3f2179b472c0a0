import { useCallback } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** A new array would reconfigure the camera on each render. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput(onCodesRead: (codes: string[]) => void): CameraOutput {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) =>
      onCodesRead(objects.filter(isScannedCode).flatMap((code) => code.value ?? [])),
    [onCodesRead],
  );

  return useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned });
}
