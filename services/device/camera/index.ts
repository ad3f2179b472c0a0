import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';

import type { Camera, CameraPermissionStatus } from '@/types/device';

import { BackCameraView } from './BackCameraView';

const PERMISSION_STATUSES: Record<PermissionStatus, CameraPermissionStatus> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: Camera = {
  View: BackCameraView,
  getPermissionStatus: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
};
