import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { radius, spacing } from '@/constants/layout';
import { resultColors } from '@/constants/palette';
import { useTranslator } from '@/context/translator';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useTapDelay } from '@/hooks/ui/useTapDelay';
import {
  formatDenyReason,
  formatValidFromDate,
  formatVerdictAnnouncement,
} from '@/utils/verdictText';

import { AttendeeName } from './AttendeeName';
import { ResultButton } from './ResultButton';
import { ResultLayout } from './ResultLayout';
import { ResultText } from './ResultText';
import type { VerdictResultProps } from './types';

const color = resultColors.deny.text;
const cardColors = resultColors.denyCard;

/** Only "Next scan" closes it, so that a denial is never dismissed by accident. */
export function DenyResult({ response, timezone, onClose }: VerdictResultProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { isCompact } = useLayoutSize();
  const validFromDate = formatValidFromDate(response, timezone, translator);
  const isTappable = useTapDelay(true);
  useAndroidBack(null);
  useAnnouncement(formatVerdictAnnouncement(response, timezone, translator));

  return (
    <ResultLayout
      kind="deny"
      buttons={
        <View style={!isTappable && styles.inert}>
          <ResultButton label={t('result.nextScan')} colorPair={cardColors} onPress={onClose} />
        </View>
      }
    >
      <View style={styles.topSpace} />
      <View style={[styles.verdict, isCompact && styles.compactVerdict]}>
        <Icon name="close-octagon" color={color} size={isCompact ? 44 : 128} />
        <ResultText role="heading" variant={isCompact ? 'verdict' : 'verdictLarge'} color={color}>
          {t('verdicts.DENY')}
        </ResultText>
      </View>
      <View style={[styles.card, isCompact && styles.compactCard]}>
        <ResultText variant="resultTitle" color={cardColors.text}>
          {formatDenyReason(response, timezone, translator)}
        </ResultText>
        {validFromDate && <ResultText color={cardColors.text}>{validFromDate}</ResultText>}
      </View>
      {response.attendeeName && (
        <View style={[styles.attendee, !isCompact && styles.regularAttendee]}>
          <AttendeeName name={response.attendeeName} color={color} hasReducedHeight />
          <ResultText color={color} numberOfLines={1}>
            {response.category}
          </ResultText>
        </View>
      )}
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  // It shrinks before the name does.
  topSpace: { height: 48, flexShrink: 1000 },
  verdict: { alignItems: 'center', justifyContent: 'center' },
  compactVerdict: { flexDirection: 'row' },
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radius.largePanel,
    backgroundColor: cardColors.background,
  },
  compactCard: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  attendee: { flexShrink: 1, gap: spacing.xs, overflow: 'hidden' },
  inert: { pointerEvents: 'box-only' },
  regularAttendee: { paddingTop: spacing.md },
});
