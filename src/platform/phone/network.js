import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../interfaces').Network} */
export function createNetwork({ serverUrl }) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    // Android's own check probes Google, which some networks block while the server is reachable.
    useNativeReachability: false,
  });

  return {
    watchConnectivity(listener) {
      let wasConnected;
      return NetInfo.addEventListener(state => {
        // Either field is null while it is unknown, which must not show the offline bar.
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
    openSocket: url => new WebSocket(url),
    httpAdapter: 'xhr',
  };
}
