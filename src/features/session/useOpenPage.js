import { Linking } from 'react-native';
import { useAction, usePlatform } from '../../hooks';

/** Returns a function that opens one of the server's public pages in the browser. */
export function useOpenPage() {
  const { config } = usePlatform();
  return useAction(path => Linking.openURL(config.serverUrl + path)).run;
}
