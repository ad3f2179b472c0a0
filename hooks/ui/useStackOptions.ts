import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useColorTheme } from '@/context/theme';

/** Screens draw their own headers. None is a modal, which would escape capture protection. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useColorTheme();
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
