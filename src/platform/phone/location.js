import Geolocation from '@react-native-community/geolocation';

const TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

/** @returns {import('../interfaces').Location} */
export function createLocation() {
  Geolocation.setRNConfiguration({
    // The library's own prompt also asks for precise location.
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  return {
    getApproximatePosition() {
      let timer;
      return new Promise((resolve, reject) => {
        // On Android the library calls neither callback after a SecurityException.
        timer = setTimeout(
          () => reject(new Error(`No position within ${TIMEOUT_MS} ms`)),
          TIMEOUT_MS,
        );
        Geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          ({ code, message }) => reject(new Error(`Geolocation error ${code}: ${message}`)),
          { enableHighAccuracy: false, timeout: TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
        );
      }).finally(() => clearTimeout(timer));
    },
  };
}
