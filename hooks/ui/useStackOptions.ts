import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. None is a modal, which would escape capture protection. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
