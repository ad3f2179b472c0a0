import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useColorTheme } from '@/context/theme';
import { useStackOptions } from '@/hooks/ui/useStackOptions';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';

export default function RootLayout(): ReactElement {
  const { isDark } = useColorTheme();
  const isSignedIn = useAppSelector(selectUser) !== undefined;

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
