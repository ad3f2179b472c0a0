const accentColors = {
  accent: '#FFA726',
  onAccent: '#2A1B0B',
};

export const lightColors = {
  ...accentColors,
  background: '#F7F3EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE7DD',
  border: '#E2D8CC',
  text: '#2B211A',
  textMuted: '#6B5C50',
  accentText: '#9A4A00',
  allowText: '#0A6B34',
  allowSurface: '#DDF5E5',
  denyText: '#B00D1E',
  denySurface: '#FCE4E4',
  warningSurface: '#FFEFD0',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...accentColors,
  background: '#121212',
  surface: '#211D1C',
  surfaceMuted: '#302A28',
  border: '#3B3431',
  text: '#FFFFFF',
  textMuted: '#B5AAA2',
  accentText: '#FFB74D',
  allowText: '#5BE38F',
  allowSurface: '#12301E',
  denyText: '#FF8A86',
  denySurface: '#3D1718',
  warningSurface: '#3A2A10',
};

export interface ColorPair {
  background: string;
  text: string;
}

/** Every text and background pair of a Result. They are the same in both themes. */
export const resultColors = {
  allow: { background: '#2FDB72', text: '#04210F' },
  allowButton: { background: '#04210F', text: '#FFFFFF' },
  allowButtonElapsed: { background: '#1A4A2C', text: '#FFFFFF' },
  photoPlaceholder: { background: '#C8F6D9', text: '#04210F' },
  notice: { background: '#FFD54A', text: '#2A1B0B' },
  deny: { background: '#A80B1C', text: '#FFFFFF' },
  denyCard: { background: '#FFFFFF', text: '#8E0917' },
  unverified: { background: '#464A51', text: '#FFFFFF' },
  unverifiedButton: { background: '#FFFFFF', text: '#212428' },
} satisfies Record<string, ColorPair>;

export const cameraColors = {
  panel: 'rgba(18,18,18,0.78)',
  panelBorder: 'rgba(255,255,255,0.16)',
  /** Lighter than `textMuted`, to stay readable when a white scene shows through a panel. */
  textMuted: '#D2C9C2',
  highlight: '#FFCC00',
};

export const CARD_GRADIENT = ['#FFC15E', '#FF8F45'] as const;

export const WHITE = '#FFFFFF';
