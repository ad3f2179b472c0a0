import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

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
  const { isCompact } = useLayoutSize();

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      {hasBackButton && (
        <IconButton label={t('common.back')} icon="chevron-left" onPress={router.back} />
      )}
      <View style={[styles.titles, !hasBackButton && styles.titlesAtEdge]}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} maxScale={1.15}>
          {title}
        </Text>
        {subtitle && (
          <Text
            variant="caption"
            color={colors.textMuted}
            maxScale={1.3}
            numberOfLines={isCompact ? 1 : 2}
          >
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
  compactHeader: { paddingVertical: spacing.sm },
  titles: { flex: 1 },
  titlesAtEdge: { paddingLeft: spacing.xs },
});
