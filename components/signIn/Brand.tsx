import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/primitives/Text';
import { spacing } from '@/constants/layout';
import { APP_NAME } from '@/constants/product';
import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

export function Brand(): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  const { isCompact } = useLayoutSize();
  const markSize = isCompact ? 56 : 88;

  return (
    <View style={[styles.brand, !isCompact && styles.regularBrand]}>
      <Image
        accessible={false}
        source={require('@/assets/images/mark.svg')}
        cachePolicy="none"
        style={[styles.mark, { width: markSize, height: markSize }]}
      />
      <Text role="heading" variant="title" isCentered>
        {APP_NAME}
      </Text>
      <Text color={colors.textMuted} maxScale={1.3} isCentered>
        {t('signIn.subtitle')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { gap: spacing.xs },
  regularBrand: { paddingTop: spacing.xxl, paddingBottom: spacing.xl },
  mark: { alignSelf: 'center', marginBottom: spacing.sm },
});
