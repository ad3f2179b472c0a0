import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/primitives/Icon';
import { radius, spacing } from '@/constants/layout';
import { resultColors } from '@/constants/palette';
import { useTranslator } from '@/context/translator';
import { useAllowCountdown } from '@/hooks/scanner/useAllowCountdown';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { formatPreviousAllow, formatVerdictAnnouncement } from '@/utils/verdictText';

import { AttendeeName } from './AttendeeName';
import { AttendeePhoto } from './AttendeePhoto';
import { ResultButton } from './ResultButton';
import { ResultLayout } from './ResultLayout';
import { ResultNotice } from './ResultNotice';
import { ResultText } from './ResultText';
import type { VerdictResultProps } from './types';

const HOLD_DELAY_MS = 300;
/** A narrower window has no room for the full-size icon beside the verdict. */
const FULL_ICON_WINDOW_WIDTH = 375;
const color = resultColors.allow.text;

/** A tap anywhere closes it, and press and hold pauses its countdown. */
export function AllowResult({ response, timezone, onClose }: VerdictResultProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { windowWidth, isCompact } = useLayoutSize();
  const [touch, setTouch] = useState<'none' | 'pressed' | 'held'>('none');
  const remainingFraction = useAllowCountdown(touch !== 'none', onClose);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
  const previousAllow = formatPreviousAllow(response, translator);
  useAndroidBack(onClose);
  useAnnouncement(formatVerdictAnnouncement(response, timezone, translator));

  const pressProps = {
    delayLongPress: HOLD_DELAY_MS,
    onPress: onClose,
    onPressIn: () => setTouch('pressed'),
    onLongPress: () => setTouch('held'),
    onPressOut: () => setTouch('none'),
  };

  return (
    <Pressable accessible={false} {...pressProps} style={StyleSheet.absoluteFill}>
      <ResultLayout
        kind="allow"
        buttons={
          <ResultButton
            label={t(touch === 'held' ? 'result.paused' : 'result.nextScan')}
            colorPair={resultColors.allowButtonElapsed}
            {...pressProps}
          >
            <Animated.View style={[StyleSheet.absoluteFill, styles.countdownBar, barStyle]} />
          </ResultButton>
        }
      >
        <View style={styles.verdict}>
          <Icon
            name="check-circle"
            color={color}
            size={windowWidth < FULL_ICON_WINDOW_WIDTH ? 32 : 64}
          />
          <ResultText role="heading" variant="verdict" color={color}>
            {t('verdicts.ALLOW')}
          </ResultText>
        </View>
        <AttendeePhoto photoUrl={response.photoUrl} />
        <View style={[styles.details, { gap: isCompact ? spacing.xs : spacing.sm }]}>
          {response.attendeeName && (
            <AttendeeName
              name={response.attendeeName}
              color={color}
              hasReducedHeight={previousAllow !== null}
            />
          )}
          {response.category && (
            <View style={styles.category}>
              <ResultText variant="resultStrong" color={color} numberOfLines={1}>
                {response.category}
              </ResultText>
            </View>
          )}
          {response.sessionLabel && (
            <ResultText color={color} numberOfLines={previousAllow ? 1 : 2}>
              {response.sessionLabel}
            </ResultText>
          )}
        </View>
        {previousAllow && (
          <ResultNotice
            icon="alert-outline"
            title={t('result.repeatEntry')}
            detail={previousAllow}
          />
        )}
      </ResultLayout>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  details: { flexShrink: 1, overflow: 'hidden' },
  category: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 3,
    borderColor: color,
    borderRadius: radius.full,
  },
  countdownBar: { backgroundColor: resultColors.allowButton.background, transformOrigin: 'left' },
});
