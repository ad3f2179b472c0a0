import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { radius, spacing } from '@/constants/layout';
import { TRANSITION_MS } from '@/constants/timing';
import { useColorTheme } from '@/context/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

type BannerKind = 'offline' | 'notice' | 'error' | 'success';

const ICONS: Record<BannerKind, IconName> = {
  offline: 'wifi-off',
  notice: 'information-outline',
  error: 'alert-circle-outline',
  success: 'check-circle-outline',
};

export function Banner({ kind, message }: { kind: BannerKind; message: string }): ReactElement {
  const { colors } = useColorTheme();
  useAnnouncement(message);

  const warningColors = { background: colors.warningSurface, icon: colors.accentText };
  const { background, icon } = {
    offline: warningColors,
    notice: warningColors,
    error: { background: colors.denySurface, icon: colors.denyText },
    success: { background: colors.allowSurface, icon: colors.allowText },
  }[kind];

  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(TRANSITION_MS)}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon name={ICONS[kind]} color={icon} size={22} />
      <Text variant="bodyStrong" maxScale={1.5} style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  message: { flex: 1, minWidth: 0 },
});
