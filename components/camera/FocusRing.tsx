import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/constants/layout';
import { cameraColors } from '@/constants/palette';
import { TRANSITION_MS } from '@/constants/timing';
import type { Point } from '@/types/device';

const RING_SIZE = 72;
const RING_DISPLAY_MS = 600;

/** Marks for a moment where the guard tapped to focus. */
export function FocusRing({ point }: { point: Point }): ReactElement {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(1);
    opacity.set(
      withDelay(RING_DISPLAY_MS, withTiming(0, { duration: TRANSITION_MS }), ReduceMotion.Never),
    );
  }, [point, opacity]);

  const position = { left: point.x - RING_SIZE / 2, top: point.y - RING_SIZE / 2 };
  return <Animated.View style={[styles.ring, position, fadeStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 2,
    borderColor: cameraColors.highlight,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});
