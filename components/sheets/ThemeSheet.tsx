import type { ReactElement } from 'react';

import { THEMES } from '@/constants/preferences';
import { useTranslator } from '@/context/translator';
import { usePreferences } from '@/hooks/usePreferences';
import { formatThemePreference } from '@/utils/preferenceText';

import { ChoiceSheet } from './ChoiceSheet';

export function ThemeSheet({ onClose }: { onClose(): void }): ReactElement {
  const translator = useTranslator();
  const [preferences, changePreferences] = usePreferences();
  return (
    <ChoiceSheet
      title={translator.t('settings.theme')}
      values={['system', ...THEMES]}
      selectedValue={preferences.theme}
      getLabel={(theme) => formatThemePreference(theme, translator)}
      onSelect={(theme) => changePreferences({ theme })}
      onClose={onClose}
    />
  );
}
