import { LANGUAGE_NAMES } from '@/constants/preferences';
import type { Preferences } from '@/types/preferences';
import type { Translator } from '@/utils/i18n';

export function formatThemePreference(theme: Preferences['theme'], { t }: Translator): string {
  return t(theme === 'system' ? 'settings.system' : `settings.themes.${theme}`);
}

export function formatLanguagePreference(
  language: Preferences['language'],
  { t }: Translator,
): string {
  return language === 'system' ? t('settings.system') : LANGUAGE_NAMES[language];
}
