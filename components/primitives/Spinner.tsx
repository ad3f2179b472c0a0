import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColorTheme } from '@/context/theme';
import { useTranslator } from '@/context/translator';

export function Spinner({ color }: { color?: string }): ReactElement {
  const { colors } = useColorTheme();
  const { t } = useTranslator();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={color ?? colors.accentText}
    />
  );
}
