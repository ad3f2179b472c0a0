import type { Camera, CameraPermissionStatus } from '@/types/device';

import { BrowserCameraView } from './BrowserCameraView';
import { getScene, updateScene } from './scene';
import { hasWebcam, openWebcam, stopWebcam } from './webcam';

async function getPermissionStatus(): Promise<CameraPermissionStatus> {
  const simulatedPermission = getScene().permission;
  if (simulatedPermission) return simulatedPermission;

  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state !== 'prompt') return state;
  // Without a webcam the browser has nothing to ask for.
  return (await hasWebcam()) ? 'undetermined' : 'granted';
}

async function requestPermission(): Promise<boolean> {
  if (getScene().permission === 'undetermined') updateScene({ permission: 'granted' });

  const status = await getPermissionStatus();
  if (status !== 'undetermined') return status === 'granted';

  try {
    stopWebcam(await openWebcam());
    return true;
  } catch (error) {
    // Any other error follows a granted permission, and the view reports it when it opens the webcam.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

export const browserCamera: Camera = {
  View: BrowserCameraView,
  getPermissionStatus,
  requestPermission,
};
