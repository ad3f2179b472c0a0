import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CardGroup } from '@/components/cards/CardGroup';
import { radius, spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  shape: 'card' | 'row';
  itemCount: number;
}

/** Placeholders in the shape of the list that is loading. */
export function Skeleton({ shape, itemCount }: SkeletonProps): ReactElement {
  const { t } = useTranslator();
  const fill = { backgroundColor: useColorTheme().colors.surfaceMuted };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: itemCount }, (_, index) => (
        <CardGroup key={index}>
          <View style={styles[shape]}>
            <View style={[shape === 'card' ? styles.badge : styles.circle, fill]} />
            <View style={styles.lines}>
              <View style={[styles.titleLine, fill]} />
              <View style={[styles.detailLine, fill]} />
              {shape === 'card' && <View style={[styles.detailLine, fill]} />}
            </View>
          </View>
        </CardGroup>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { gap: spacing.xl, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  badge: { width: 80, height: 24, borderRadius: radius.full },
  circle: { width: 48, height: 48, borderRadius: radius.full },
  lines: { flexGrow: 1, gap: spacing.md },
  titleLine: { width: '65%', height: 18, borderRadius: radius.full },
  detailLine: { width: '40%', height: 12, borderRadius: radius.full },
});
