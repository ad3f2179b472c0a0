import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { radius, spacing } from '@/constants/layout';
import { resultColors } from '@/constants/palette';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

import { ResultText } from './ResultText';

const { background, text: color } = resultColors.notice;

interface ResultNoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
}

export function ResultNotice({ icon, title, detail }: ResultNoticeProps): ReactElement {
  const { isCompact } = useLayoutSize();
  const textProps = { variant: 'resultStrong', color, isCentered: isCompact, maxScale: 1 } as const;

  return (
    <View style={[styles.notice, isCompact && styles.compactNotice]}>
      {!isCompact && <Icon name={icon} color={color} size={36} />}
      <View style={styles.texts}>
        <ResultText {...textProps}>{title}</ResultText>
        {detail && <ResultText {...textProps}>{detail}</ResultText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 3,
    borderColor: color,
    borderRadius: radius.panel,
    backgroundColor: background,
  },
  compactNotice: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  texts: { flex: 1 },
});
