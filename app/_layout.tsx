import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useColorTheme } from '@/context/theme';
import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';

export default function RootLayout(): ReactElement {
  const { colors, isDark } = useColorTheme();
  const isSignedIn = useAppSelector(selectUser) !== undefined;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  // The native stack shows this colour behind the screens during a transition.
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
