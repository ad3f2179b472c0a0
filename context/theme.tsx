import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '@/constants/palette';
import type { Preferences } from '@/types/preferences';

interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const ThemeContext = createContext<Theme>({ colors: lightColors, isDark: false });

interface ColorThemeProviderProps {
  preference: Preferences['theme'];
  children: ReactNode;
}

export function ColorThemeProvider({
  preference,
  children,
}: ColorThemeProviderProps): ReactElement {
  const systemTheme = useColorScheme();
  const isDark = (preference === 'system' ? systemTheme : preference) === 'dark';
  const theme = useMemo(() => ({ colors: isDark ? darkColors : lightColors, isDark }), [isDark]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useColorTheme(): Theme {
  return use(ThemeContext);
}
