import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import type { Preferences } from '@/types/preferences';
import { createTranslator, selectSupportedLanguage, type Translator } from '@/utils/i18n';

const TranslatorContext = createContext(createTranslator('en'));

interface TranslatorProviderProps {
  preference: Preferences['language'];
  children: ReactNode;
}

export function TranslatorProvider({
  preference,
  children,
}: TranslatorProviderProps): ReactElement {
  const systemLanguage = selectSupportedLanguage(useLocales().map((locale) => locale.languageCode));
  const language = preference === 'system' ? systemLanguage : preference;
  const translator = useMemo(() => createTranslator(language), [language]);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}

export function useTranslator(): Translator {
  return use(TranslatorContext);
}
