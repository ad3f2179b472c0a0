import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/primitives/Badge';
import { Icon } from '@/components/primitives/Icon';
import { IconCircle } from '@/components/primitives/IconCircle';
import { Spinner } from '@/components/primitives/Spinner';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { radius, spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { Zone } from '@/types/api';

interface ZoneCardProps {
  zone: Zone;
  isCurrent: boolean;
  isOpening: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function ZoneCard(props: ZoneCardProps): ReactElement {
  const { zone, isCurrent, isOpening, isDisabled, onPress } = props;
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const { hasLargeText } = useLayoutSize();
  const categories = zone.allowedCategories.join(' · ') || t('zones.allCategories');
  const currentBadge = isCurrent && <Badge label={t('zones.current')} />;

  return (
    <Touchable
      label={[zone.name, categories, isCurrent && t('zones.current')].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isOpening}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        (isCurrent || isOpening) && [styles.highlightedCard, { borderColor: colors.accent }],
        isDisabled && !isOpening && styles.disabledCard,
      ]}
    >
      {!hasLargeText && (
        <IconCircle
          name={isCurrent ? 'shield-check' : 'door-open'}
          size={48}
          colorPair={isCurrent ? { background: colors.accent, text: colors.onAccent } : undefined}
        />
      )}
      <View style={styles.texts}>
        {hasLargeText && currentBadge}
        <Text variant="subheading" style={styles.text}>
          {zone.name}
        </Text>
        <Text variant="caption" color={colors.textMuted} style={styles.text}>
          {categories}
        </Text>
      </View>
      {!hasLargeText && currentBadge}
      {isOpening && <Spinner />}
      {!isCurrent && !isOpening && <Icon name="chevron-right" color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  highlightedCard: { borderWidth: 2, padding: spacing.lg - 1 },
  disabledCard: { opacity: 0.5 },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { alignSelf: 'stretch' },
});
