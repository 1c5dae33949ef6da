import NetInfo from '@react-native-community/netinfo';
import axios, { AxiosError } from 'axios';

/** Android reports an expired timeout as a network error, which would read as being offline. */
async function sendRequest(config) {
  const startedAtMs = performance.now();
  try {
    return await axios.getAdapter('xhr')(config);
  } catch (error) {
    const hasExpired = performance.now() - startedAtMs >= config.timeout;
    if (error.code === AxiosError.ERR_NETWORK && hasExpired) error.code = AxiosError.ETIMEDOUT;
    throw error;
  }
}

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
    httpAdapter: sendRequest,
  };
}
