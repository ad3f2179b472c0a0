import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { hasWebcam, openWebcam, stopWebcam } from './webcam';

/** Plays the webcam, if there is one, in `videoRef`. Returns whether start-up has finished. */
export function useWebcam(
  videoRef: RefObject<HTMLVideoElement | null>,
  isEnabled: boolean,
  onError: (error: Error) => void,
): boolean {
  const [isReady, setIsReady] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isEnabled || !video) return undefined;

    const cleanup = new AbortController();
    const startWebcam = async (): Promise<void> => {
      if (await hasWebcam()) {
        const stream = await openWebcam();
        if (cleanup.signal.aborted) return stopWebcam(stream);
        cleanup.signal.addEventListener('abort', () => stopWebcam(stream));
        video.srcObject = stream;
      }
      if (!cleanup.signal.aborted) setIsReady(true);
    };
    startWebcam().catch((error: Error) => reportError(error));

    return () => {
      cleanup.abort();
      setIsReady(false);
    };
  }, [isEnabled, videoRef]);

  return isReady;
}
