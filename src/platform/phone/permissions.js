import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const SYSTEM_PERMISSIONS = Platform.select({
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    // NSLocationDefaultAccuracyReduced in Info.plist makes this approximate.
    location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  },
  android: {
    camera: PERMISSIONS.ANDROID.CAMERA,
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  },
});

const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'blocked',
};

/** @returns {import('../interfaces').Permissions} */
export function createPermissions() {
  return {
    // Android reports `blocked` only from a request; a check reports it as `denied`.
    checkPermission: async name => STATUS_BY_RESULT[await check(SYSTEM_PERMISSIONS[name])],
    requestPermission: async name => STATUS_BY_RESULT[await request(SYSTEM_PERMISSIONS[name])],
    openSystemSettings: () => openSettings('application'),
  };
}
