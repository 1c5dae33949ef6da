import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isForeground = () => AppState.currentState === 'active';

/** Calls `listener` on each return to the foreground. Returns the unsubscribe function. */
export const watchForeground = listener =>
  subscribeToAppState(state => state === 'active' && listener());

export const useIsForeground = () => useSyncExternalStore(subscribeToAppState, isForeground);
