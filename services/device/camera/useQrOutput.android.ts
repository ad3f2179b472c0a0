import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import { logFailure } from '@/services/logging';

/** A new array would reconfigure the camera on each render. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput(onCodesRead: (codes: string[]) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) => onCodesRead(barcodes.flatMap((code) => code.rawValue ?? [])),
    // The error concerns one frame, and decoding continues with the next.
    onError: logFailure('Decoding a frame'),
  });
}
