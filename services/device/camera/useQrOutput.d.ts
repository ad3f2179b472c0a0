import type { CameraOutput } from 'react-native-vision-camera';

/** Implemented by the system decoder in the `.ios` file, and by ML Kit in the `.android` file. */
export function useQrOutput(onCodesRead: (codes: string[]) => void): CameraOutput;
