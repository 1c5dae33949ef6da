import { createStore } from 'zustand/vanilla';

export const OFFLINE_FLAG = 'isOffline';

/** Combines the browser's own connectivity with the phone's offline switch. */
export function createConnectivity(flags) {
  const isConnected = () => navigator.onLine && !flags.getFlag(OFFLINE_FLAG);
  const store = createStore(isConnected);
  const refreshState = () => store.setState(isConnected());

  window.addEventListener('online', refreshState);
  window.addEventListener('offline', refreshState);
  // Fires when the panel, which is another document, sets the flag.
  window.addEventListener('storage', refreshState);

  return {
    isConnected,
    subscribe: listener => store.subscribe(state => listener(state)),
    setOffline(isOffline) {
      flags.setFlag(OFFLINE_FLAG, isOffline);
      refreshState();
    },
  };
}
