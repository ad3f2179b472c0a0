import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = true,
  action,
}: ScreenHeaderProps): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();

  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton label={t('common.back')} icon="chevron-left" onPress={router.back} />
      )}
      <View style={[styles.titles, !hasBackButton && styles.titlesAtEdge]}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color={colors.textMuted} maxScale={1.5} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  titles: { flex: 1 },
  titlesAtEdge: { paddingLeft: spacing.xs },
});
