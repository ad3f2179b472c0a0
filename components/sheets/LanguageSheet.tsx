import type { ReactElement } from 'react';

import { LANGUAGES } from '@/constants/preferences';
import { useTranslator } from '@/context/translator';
import { usePreferences } from '@/hooks/usePreferences';
import { formatLanguagePreference } from '@/utils/preferenceText';

import { ChoiceSheet } from './ChoiceSheet';

export function LanguageSheet({ onClose }: { onClose(): void }): ReactElement {
  const translator = useTranslator();
  const [preferences, changePreferences] = usePreferences();
  return (
    <ChoiceSheet
      title={translator.t('settings.language')}
      values={['system', ...LANGUAGES]}
      selectedValue={preferences.language}
      getLabel={(language) => formatLanguagePreference(language, translator)}
      onSelect={(language) => changePreferences({ language })}
      onClose={onClose}
    />
  );
}
