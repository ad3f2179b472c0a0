import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslator } from '@/context/translator';

import { IconButton } from './IconButton';

export function SettingsButton(): ReactElement {
  const { t } = useTranslator();
  return (
    <IconButton
      label={t('settings.title')}
      icon="cog-outline"
      onPress={() => router.navigate('/settings')}
    />
  );
}
