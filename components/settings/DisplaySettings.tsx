import type { ReactElement } from 'react';

import { CardGroup } from '@/components/cards/CardGroup';
import { SectionLabel } from '@/components/layout/SectionLabel';
import { useTranslator } from '@/context/translator';
import { usePreferences } from '@/hooks/usePreferences';
import { formatLanguagePreference, formatThemePreference } from '@/utils/preferenceText';

import { ValueRow } from './SettingRows';

interface DisplaySettingsProps {
  onOpenSheet(sheet: 'theme' | 'language'): void;
}

export function DisplaySettings({ onOpenSheet }: DisplaySettingsProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const [{ theme, language }] = usePreferences();

  return (
    <>
      <SectionLabel label={t('settings.display')} />
      <CardGroup>
        <ValueRow
          icon="theme-light-dark"
          label={t('settings.theme')}
          value={formatThemePreference(theme, translator)}
          onPress={() => onOpenSheet('theme')}
        />
        <ValueRow
          icon="translate"
          label={t('settings.language')}
          value={formatLanguagePreference(language, translator)}
          onPress={() => onOpenSheet('language')}
        />
      </CardGroup>
    </>
  );
}
