export const FONT_FILES = {
  'Roboto-Regular': require('@/assets/fonts/Roboto-Regular.ttf'),
  'Roboto-Medium': require('@/assets/fonts/Roboto-Medium.ttf'),
  'Roboto-Bold': require('@/assets/fonts/Roboto-Bold.ttf'),
  'Roboto-Black': require('@/assets/fonts/Roboto-Black.ttf'),
};

export interface TextSpecification {
  fontFamily: keyof typeof FONT_FILES;
  fontSize: number;
  letterSpacing?: number;
  /** How far the system text size enlarges it. Text that is large already grows less. */
  maxScale: number;
}

export const textVariants = {
  total: { fontFamily: 'Roboto-Black', fontSize: 34, maxScale: 1 },
  title: { fontFamily: 'Roboto-Bold', fontSize: 28, maxScale: 1.15 },
  heading: { fontFamily: 'Roboto-Bold', fontSize: 22, maxScale: 1.4 },
  subheading: { fontFamily: 'Roboto-Bold', fontSize: 18, maxScale: 1.7 },
  button: { fontFamily: 'Roboto-Bold', fontSize: 17, maxScale: 1.5 },
  input: { fontFamily: 'Roboto-Regular', fontSize: 17, maxScale: 1.9 },
  token: { fontFamily: 'Roboto-Medium', fontSize: 24, maxScale: 1.1 },
  body: { fontFamily: 'Roboto-Regular', fontSize: 16, maxScale: 2 },
  bodyStrong: { fontFamily: 'Roboto-Medium', fontSize: 16, maxScale: 2 },
  caption: { fontFamily: 'Roboto-Regular', fontSize: 14, maxScale: 2 },
  captionStrong: { fontFamily: 'Roboto-Medium', fontSize: 14, maxScale: 2 },
  badge: { fontFamily: 'Roboto-Bold', fontSize: 13, maxScale: 1.7 },

  // On a Result nothing is under 24.
  verdictLarge: { fontFamily: 'Roboto-Black', fontSize: 104, letterSpacing: -2, maxScale: 1 },
  verdict: { fontFamily: 'Roboto-Black', fontSize: 76, letterSpacing: -2, maxScale: 1 },
  resultTitle: { fontFamily: 'Roboto-Black', fontSize: 40, maxScale: 1 },
  resultName: { fontFamily: 'Roboto-Bold', fontSize: 34, maxScale: 1.15 },
  resultStrong: { fontFamily: 'Roboto-Bold', fontSize: 24, maxScale: 1.25 },
  resultBody: { fontFamily: 'Roboto-Medium', fontSize: 24, maxScale: 1.25 },
} satisfies Record<string, TextSpecification>;

export type TextVariant = keyof typeof textVariants;

/** Large text is set tighter than body text. */
export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * (fontSize >= 22 ? 1.2 : 1.35));
}
