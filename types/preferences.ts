import type { LANGUAGES, THEMES } from '@/constants/preferences';

export type Language = (typeof LANGUAGES)[number];
type ThemeName = (typeof THEMES)[number];

export interface Preferences {
  theme: ThemeName | 'system';
  language: Language | 'system';
  isSoundEnabled: boolean;
  isHardwareScannerEnabled: boolean;
}
