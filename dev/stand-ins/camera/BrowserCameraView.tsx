import {
  useEffect,
  useEffectEvent,
  useRef,
  useSyncExternalStore,
  type CSSProperties,
  type ReactElement,
} from 'react';

import type { CameraViewProps } from '@/types/device';

import { PassCard } from './PassCard';
import { getScene, subscribeToScene } from './scene';
import { useWebcam } from './useWebcam';
import { decodeVideoFrame } from './webcam';

const FRAME_INTERVAL_MS = 100;
const MAX_ZOOM = 4;

export function BrowserCameraView(props: CameraViewProps): ReactElement {
  const { isActive, isTorchOn, zoom, onCodesRead, onStarted, onUnavailable, onError } = props;
  const { codes, status } = useSyncExternalStore(subscribeToScene, getScene);
  const videoRef = useRef<HTMLVideoElement>(null);
  const isRunning = useWebcam(videoRef, isActive && status === 'running', onError);

  const reportFailure = useEffectEvent((failure: 'unavailable' | 'error') =>
    failure === 'error' ? onError(new Error('Simulated camera error')) : onUnavailable(),
  );
  const reportStart = useEffectEvent(() => onStarted({ hasTorch: true }));
  const reportFrame = useEffectEvent(() => {
    const webcamCodes = videoRef.current ? decodeVideoFrame(videoRef.current) : [];
    onCodesRead([...getScene().codes, ...webcamCodes]);
  });

  useEffect(() => {
    if (status === 'unavailable' || status === 'error') reportFailure(status);
  }, [status]);

  useEffect(() => {
    if (!isRunning) return undefined;
    reportStart();
    const timer = setInterval(() => reportFrame(), FRAME_INTERVAL_MS);
    // A scene change is a frame of its own, so the time of a message is the time of the read.
    const unsubscribe = subscribeToScene(() => reportFrame());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isRunning]);

  const pictureStyle: CSSProperties = {
    ...styles.picture,
    opacity: isRunning ? 1 : 0,
    scale: Math.min(Math.max(zoom, 1), MAX_ZOOM),
    filter: isTorchOn ? 'brightness(1.25)' : undefined,
  };

  return (
    <div aria-hidden style={styles.viewfinder}>
      <div style={pictureStyle}>
        <video ref={videoRef} autoPlay muted playsInline style={styles.video} />
        {codes.map((code, index) => (
          <PassCard key={index} code={code} />
        ))}
      </div>
    </div>
  );
}

const styles = {
  viewfinder: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  picture: {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 24,
    background: 'radial-gradient(circle at 30% 40%, #66584A 0%, #332B26 45%, #171413 100%)',
    transition: 'scale 150ms',
  },
  video: { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' },
} satisfies Record<string, CSSProperties>;
