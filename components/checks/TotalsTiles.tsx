import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';
import type { ColorPair } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import type { ActiveShift } from '@/types/session';

export function TotalsTiles({ totals }: Pick<ActiveShift, 'totals'>): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();

  return (
    <View style={styles.tiles}>
      <Tile
        count={totals.allowCount}
        label={t('checks.allowedTotal')}
        colorPair={{ background: colors.allowSurface, text: colors.allowText }}
      />
      <Tile
        count={totals.denyCount}
        label={t('checks.deniedTotal')}
        colorPair={{ background: colors.denySurface, text: colors.denyText }}
      />
    </View>
  );
}

interface TileProps {
  count: number;
  label: string;
  colorPair: ColorPair;
}

function Tile({ count, label, colorPair }: TileProps): ReactElement {
  const { formatCount } = useTranslator();
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      style={[styles.tile, { backgroundColor: colorPair.background }]}
    >
      <Text variant="total" color={colorPair.text} numberOfLines={1}>
        {formatCount(count)}
      </Text>
      <Text variant="captionStrong" color={colorPair.text} maxScale={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
