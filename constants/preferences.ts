export const THEMES = ['light', 'dark'] as const;

export const LANGUAGES = ['en', 'es', 'de', 'fr'] as const;

/** Each language is listed under its own name, whatever the current language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
} satisfies Record<(typeof LANGUAGES)[number], string>;
