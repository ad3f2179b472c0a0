import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/primitives/Badge';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { radius, spacing } from '@/constants/layout';
import { CARD_GRADIENT, darkColors, WHITE } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useServerNow } from '@/hooks/app/useServerNow';
import type { Event } from '@/types/api';
import { formatEventDates, formatEventStatus, isEventOngoing } from '@/utils/eventTime';

interface EventCardProps {
  event: Event;
  onPress(): void;
}

export function EventCard({ event, onPress }: EventCardProps): ReactElement {
  const { colors } = useColorTheme();
  const translator = useTranslator();
  const isOngoing = useServerNow((nowMs) => isEventOngoing(event, nowMs));
  const status = useServerNow((nowMs) => formatEventStatus(event, nowMs, translator));
  const dates = formatEventDates(event, translator);
  const textColor = isOngoing ? colors.onAccent : colors.text;
  const detailColor = isOngoing ? colors.onAccent : colors.textMuted;

  return (
    <Touchable
      label={[event.name, status, dates, event.venue].join(', ')}
      onPress={onPress}
      style={[
        styles.card,
        !isOngoing && {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
        },
      ]}
    >
      {isOngoing && (
        <LinearGradient
          colors={CARD_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.statusRow, isOngoing && styles.ongoingStatusRow]}>
        {isOngoing ? (
          <Badge
            label={status}
            colorPair={{ background: colors.onAccent, text: WHITE }}
            dotColor={darkColors.allowText}
          />
        ) : (
          <Badge label={status} />
        )}
        <Icon name="chevron-right" color={textColor} />
      </View>
      <Text variant={isOngoing ? 'title' : 'heading'} color={textColor}>
        {event.name}
      </Text>
      <Detail icon="calendar-blank-outline" text={dates} color={detailColor} />
      <Detail icon="map-marker-outline" text={event.venue} color={detailColor} />
    </Touchable>
  );
}

interface DetailProps {
  icon: IconName;
  text: string;
  color: string;
}

function Detail({ icon, text, color }: DetailProps): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} color={color} size={18} />
      <Text color={color} style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, borderRadius: radius.card, overflow: 'hidden' },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  ongoingStatusRow: { marginBottom: spacing.xl },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailText: { flex: 1 },
});
