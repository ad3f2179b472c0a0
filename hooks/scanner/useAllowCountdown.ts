import { useEffect, useEffectEvent, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { ALLOW_DISPLAY_MS } from '@/constants/timing';

/** Calls `onElapsed` after the ALLOW's display time. Returns the remaining fraction of it. */
export function useAllowCountdown(isPaused: boolean, onElapsed: () => void): SharedValue<number> {
  const remainingFraction = useSharedValue(1);
  const remainingMsRef = useRef(ALLOW_DISPLAY_MS);
  const handleElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    if (isPaused) return;
    const startedAtMs = performance.now();
    const timer = setTimeout(() => handleElapsed(), remainingMsRef.current);
    remainingFraction.set(
      withTiming(0, {
        duration: remainingMsRef.current,
        easing: Easing.linear,
        // It shows the time that is left, which a guard with reduced motion needs too.
        reduceMotion: ReduceMotion.Never,
      }),
    );

    return () => {
      clearTimeout(timer);
      cancelAnimation(remainingFraction);
      remainingMsRef.current -= performance.now() - startedAtMs;
    };
  }, [isPaused, remainingFraction]);

  return remainingFraction;
}
