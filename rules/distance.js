export const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_UNIT = { km: 1, mi: 1.609344 };
const MILE_COUNTRY_CODES = ['US', 'GB', 'LR', 'MM'];

export const toRadians = degrees => (degrees * Math.PI) / 180;

/** Haversine distance between two `{lat, lng}` positions. */
export function calculateDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the whole number of `units` that is displayed. 0 stands for "under 1". */
export function toDisplayDistance(distanceKm, units) {
  const distance = distanceKm / KM_PER_UNIT[units];
  return distance < 1 ? 0 : Math.round(distance);
}

export const toWholeKm = (distance, units) => Math.round(distance * KM_PER_UNIT[units]);

/** Returns the exclusive bound of the distances that display as `maxKm` or less. */
export const getSearchRadiusKm = (maxKm, units) =>
  (toDisplayDistance(maxKm, units) + 0.5) * KM_PER_UNIT[units];

export const getDefaultUnits = countryCode =>
  MILE_COUNTRY_CODES.includes(countryCode) ? 'mi' : 'km';
