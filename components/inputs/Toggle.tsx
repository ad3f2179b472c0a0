import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/constants/layout';
import { WHITE } from '@/constants/palette';
import { TRANSITION_MS } from '@/constants/timing';
import { useColorTheme } from '@/context/theme';

const THUMB_TRAVEL = 20;

/** The look of a switch. The row that holds it is the control. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useColorTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 3, borderRadius: radius.full },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.full,
    backgroundColor: WHITE,
    boxShadow: '0 1px 2px rgba(0,0,0,0.3)',
  },
});
