import { SECOND_MS } from '@rifqa/rules';
import { createStore } from 'zustand/vanilla';

const PROBE_INTERVAL_MS = 4 * SECOND_MS;

/** Tracks `isOnline`: the phone has a network and the server answers. */
export function createConnectivity({ network, probeServer }) {
  const store = createStore(() => ({ isOnline: true }));
  let hasNetwork = true;

  return {
    store,
    reportReachability: isReachable => store.setState({ isOnline: isReachable && hasNetwork }),

    /** Returns the function that stops watching. */
    startWatching() {
      const unsubscribe = network.watchConnectivity(isConnected => {
        hasNetwork = isConnected;
        store.setState({ isOnline: isConnected });
      });
      const probeTimer = setInterval(() => {
        if (hasNetwork && !store.getState().isOnline) probeServer();
      }, PROBE_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(probeTimer);
      };
    },
  };
}
