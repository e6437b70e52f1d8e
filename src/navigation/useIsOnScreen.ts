import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppVisible = (): boolean =>
  AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

/** Whether the user can see the calling screen: it is focused, and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isAppVisible) && isFocused;
}
