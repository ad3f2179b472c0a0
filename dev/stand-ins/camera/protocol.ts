import type { CameraPermissionStatus } from '@/types/device';

/** What the stand-in camera simulates, in addition to what a webcam sees. */
export interface CameraScene {
  /** The content of each QR code in view. Every frame reports them until they are removed. */
  codes: string[];
  /** The app shows `starting` only before its first frame, so set that before the Scanner opens. */
  status: 'running' | 'starting' | 'unavailable' | 'error';
  /** Read when the Scanner opens. With `null`, the browser's own camera permission applies. */
  permission: CameraPermissionStatus | null;
}

const MESSAGE_TYPE = 'gatepost:camera-scene';

/** Posted to the preview's window. Omitted fields keep their value until the page reloads. */
export interface CameraMessage {
  type: typeof MESSAGE_TYPE;
  changes: Partial<CameraScene>;
}

export function createCameraMessage(changes: Partial<CameraScene>): CameraMessage {
  return { type: MESSAGE_TYPE, changes };
}

export function isCameraMessage(data: unknown): data is CameraMessage {
  return typeof data === 'object' && data !== null && 'type' in data && data.type === MESSAGE_TYPE;
}
