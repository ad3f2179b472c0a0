import { I18n } from 'i18n-js';

import { LANGUAGES } from '@/constants/preferences';
import de from '@/locales/de.json';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';
import type { Language } from '@/types/preferences';

type PluralForms = { one: string; other: string };

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageKey = KeyPaths<typeof en>;

export interface Translator {
  language: Language;
  t(key: MessageKey, values?: Record<string, string | number>): string;
  formatCount(count: number): string;
}

const i18n = new I18n({ en, es, de, fr } satisfies Record<Language, typeof en>);

export function createTranslator(language: Language): Translator {
  const t: Translator['t'] = (key, values) => i18n.t(key, { ...values, locale: language });
  return {
    language,
    t,
    formatCount: (count) =>
      i18n.numberToDelimited(count, { delimiter: t('formats.thousandsSeparator') }),
  };
}

/** Returns the first of the user's languages that the app has, or English. */
export function selectSupportedLanguage(languageCodes: (string | null)[]): Language {
  const supportedLanguages = languageCodes.flatMap((languageCode) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
