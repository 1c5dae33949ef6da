const TIMEOUT_MS = 10_000;
// A grid of about 1 km, like the approximate fix of a phone.
const COORDINATE_DECIMALS = 2;

const roundCoordinate = degrees => Number(degrees.toFixed(COORDINATE_DECIMALS));

/** Prompts when the permission is undecided. */
export async function readPosition() {
  const { coords } = await new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: TIMEOUT_MS });
  });
  return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
}

export function createLocation(permissions) {
  return {
    async getApproximatePosition() {
      const status = await permissions.checkPermission('location');
      if (status !== 'granted') {
        throw new Error(`The location permission is "${status}", expected "granted"`);
      }
      return readPosition();
    },
  };
}
