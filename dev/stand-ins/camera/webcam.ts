import decodeQrCode from 'jsqr';

export async function hasWebcam(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput');
}

export function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 640 } });
}

export function stopWebcam(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Returns at most one code, which is all that jsqr finds in an image. */
export function decodeVideoFrame(video: HTMLVideoElement): string[] {
  if (video.readyState < video.HAVE_CURRENT_DATA) return [];

  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.drawImage(video, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  const code = decodeQrCode(data, width, height, { inversionAttempts: 'dontInvert' });
  return code?.data ? [code.data] : [];
}
