import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/primitives/Badge';
import type { IconName } from '@/components/primitives/Icon';
import { IconCircle } from '@/components/primitives/IconCircle';
import { Text } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';
import type { ColorPair, ThemeColors } from '@/constants/palette';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import type { CheckRow } from '@/utils/checkRows';
import { formatTime } from '@/utils/eventTime';
import type { Translator } from '@/utils/i18n';
import { formatDenyReason } from '@/utils/verdictText';

interface CheckListRowProps {
  row: CheckRow;
  timezone: string;
  isFirst: boolean;
  isLast: boolean;
}

export const CheckListRow = memo(function CheckListRow(props: CheckListRowProps): ReactElement {
  const { row, timezone, isFirst, isLast } = props;
  const { colors } = useColorTheme();
  const translator = useTranslator();
  const { hasLargeText } = useLayoutSize();
  const { icon, colorPair } = getRowAppearance(row, colors);
  const { title, detail, status } = getRowText(row, timezone, translator);
  const time = formatTime(row.scannedAt, timezone);

  return (
    <View
      accessible
      role="listitem"
      aria-label={[title, status, detail, time].filter(Boolean).join(', ')}
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
        hasLargeText && styles.stackedRow,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!hasLargeText && <IconCircle name={icon} colorPair={colorPair} />}
      <View style={!hasLargeText && styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {detail}
        </Text>
      </View>
      <View style={hasLargeText ? styles.stackedStatus : styles.status}>
        {'verdict' in row ? (
          <Text variant="badge" color={colorPair.text}>
            {status}
          </Text>
        ) : (
          status && <Badge label={status} colorPair={colorPair} />
        )}
        <Text variant="caption" color={colors.textMuted}>
          {time}
        </Text>
      </View>
    </View>
  );
});

function getRowAppearance(
  row: CheckRow,
  colors: ThemeColors,
): { icon: IconName; colorPair: ColorPair } {
  if (!('verdict' in row)) {
    const colorPair = { background: colors.warningSurface, text: colors.accentText };
    return { icon: 'cloud-upload-outline', colorPair };
  }
  return row.verdict === 'ALLOW'
    ? { icon: 'check-bold', colorPair: { background: colors.allowSurface, text: colors.allowText } }
    : { icon: 'close-thick', colorPair: { background: colors.denySurface, text: colors.denyText } };
}

function getRowText(
  row: CheckRow,
  timezone: string,
  translator: Translator,
): { title: string; detail: string; status: string | null } {
  const { t } = translator;
  if (!('verdict' in row)) {
    const status = row.syncState === 'confirmed' ? null : t('checks.sending');
    return { title: t('checks.awaitingVerdict'), detail: row.zoneName, status };
  }
  return {
    title: row.attendeeName ?? t('checks.unknownPass'),
    detail: [row.zoneName, formatDenyReason(row, timezone, translator)].filter(Boolean).join(' · '),
    status: t(`verdicts.${row.verdict}`),
  };
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  texts: { flex: 1 },
  status: { alignItems: 'flex-end', gap: 2 },
  stackedStatus: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
