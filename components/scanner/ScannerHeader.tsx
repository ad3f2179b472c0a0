import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettingsButton } from '@/components/buttons/SettingsButton';
import { cameraPanelStyle } from '@/components/camera/cameraPanel';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';
import { cameraColors } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { ActiveShift } from '@/types/session';

export function ScannerHeader({ shift }: { shift: ActiveShift }): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const { isCompact } = useLayoutSize();
  const { allowCount, denyCount } = shift.totals;

  return (
    <View style={[cameraPanelStyle, styles.panel, isCompact && styles.compactPanel]}>
      <View style={styles.location}>
        <View style={styles.names}>
          <Text variant="caption" color={cameraColors.textMuted} numberOfLines={1}>
            {shift.event.name}
          </Text>
          <Text role="heading" variant="heading" numberOfLines={isCompact ? 1 : 2}>
            {shift.zone.name}
          </Text>
        </View>
        <SettingsButton />
      </View>
      <View style={styles.divider} />
      <View accessible aria-label={t('scanner.totals', shift.totals)} style={styles.totals}>
        <Total
          icon="check-circle"
          color={colors.allowText}
          count={allowCount}
          label={t('scanner.allowed')}
        />
        <Total
          icon="close-circle"
          color={colors.denyText}
          count={denyCount}
          label={t('scanner.denied')}
        />
      </View>
    </View>
  );
}

interface TotalProps {
  icon: IconName;
  color: string;
  count: number;
  label: string;
}

function Total({ icon, color, count, label }: TotalProps): ReactElement {
  const { formatCount } = useTranslator();
  return (
    <View style={styles.total}>
      <Icon name={icon} color={color} />
      <View style={styles.countAndLabel}>
        <Text variant="heading">{formatCount(count)}</Text>
        <Text variant="caption" color={cameraColors.textMuted}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.panel,
  },
  compactPanel: { gap: spacing.xs, paddingVertical: spacing.sm },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1 },
  divider: { height: 1, backgroundColor: cameraColors.panelBorder },
  totals: { flexDirection: 'row', gap: spacing.sm },
  total: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  countAndLabel: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
