import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The state is unknown for a moment at launch, which counts as the foreground. */
function getIsForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
