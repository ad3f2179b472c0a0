import { processColor } from 'react-native';

import {
  cameraColors,
  CARD_GRADIENT,
  darkColors,
  lightColors,
  resultColors,
  WHITE,
  type ThemeColors,
} from '@/constants/palette';

const MIN_RESULT_CONTRAST = 7;
const MIN_CONTRAST = 4.5;

/** The WCAG 2 relative luminance. A translucent colour lies over white, the brightest scene. */
function getLuminance(color: string) {
  const argb = processColor(color);
  if (typeof argb !== 'number') throw new TypeError(`color "${color}" is not valid`);
  const getChannel = (bitOffset: number) => ((argb >>> bitOffset) & 0xff) / 255;
  const alpha = getChannel(24);

  function getLinearChannel(bitOffset: number) {
    const value = getChannel(bitOffset) * alpha + (1 - alpha);
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * getLinearChannel(16) + 0.7152 * getLinearChannel(8) + 0.0722 * getLinearChannel(0)
  );
}

function getContrast(text: string, background: string) {
  const luminances = [getLuminance(text), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['rgba(0,0,0,0)', 1],
])('computes the reference contrast of %s on white', (color, expectedContrast) => {
  expect(getContrast(color, WHITE)).toBeCloseTo(expectedContrast);
});

it.each(Object.entries(resultColors))('the Result pair %s has 7:1', (_name, pair) => {
  expect(getContrast(pair.text, pair.background)).toBeGreaterThanOrEqual(MIN_RESULT_CONTRAST);
});

describe.each(Object.entries({ light: lightColors, dark: darkColors }))(
  'in the %s theme',
  (_theme, colors) => {
    const textTokens = ['text', 'textMuted', 'accentText', 'allowText', 'denyText'] as const;
    const surfaceTokens = ['background', 'surface', 'surfaceMuted'] as const;
    const tokenPairs: (readonly [text: keyof ThemeColors, background: keyof ThemeColors])[] = [
      ...textTokens.flatMap((text) => surfaceTokens.map((surface) => [text, surface] as const)),
      ['onAccent', 'accent'],
      ['background', 'text'],
      ['allowText', 'allowSurface'],
      ['denyText', 'denySurface'],
      ['accentText', 'warningSurface'],
      ['text', 'allowSurface'],
      ['text', 'denySurface'],
      ['text', 'warningSurface'],
    ];

    it.each(tokenPairs)('%s on %s has 4.5:1', (text, background) => {
      expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    it.each(CARD_GRADIENT)('onAccent on the gradient stop %s has 4.5:1', (background) => {
      expect(getContrast(colors.onAccent, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  },
);

it.each(
  Object.entries({
    text: darkColors.text,
    textMuted: cameraColors.textMuted,
    accentText: darkColors.accentText,
    highlight: cameraColors.highlight,
  }),
)('%s on a camera panel over a white scene has 4.5:1', (_name, text) => {
  expect(getContrast(text, cameraColors.panel)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
