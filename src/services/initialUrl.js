import { Linking } from 'react-native';

/** The system reports the launch URL for as long as the app runs. The result returns it once. */
export function createInitialUrlReader() {
  let isTaken = false;
  return function takeInitialUrl() {
    if (isTaken) return null;
    isTaken = true;
    return Linking.getInitialURL();
  };
}
