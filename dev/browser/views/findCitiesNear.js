import cityList from '../../../src/assets/cities.json';
import { decodeCity } from '../../../src/features/cities/cityFormat.js';

export const KM_PER_DEGREE = 111.2;

export const getKmPerLongitudeDegree = lat => KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

let cities;

/** Projects `point` onto a plane around `center` (equirectangular), across the antimeridian too. */
export function projectPoint(center, point) {
  const longitudeDelta = ((point.lng - center.lng + 540) % 360) - 180;
  return {
    eastKm: longitudeDelta * getKmPerLongitudeDegree(center.lat),
    northKm: (point.lat - center.lat) * KM_PER_DEGREE,
  };
}

/** Returns up to `limit` cities within about `radiusKm` of `center`, most populous first. */
export function findCitiesNear(center, radiusKm, limit) {
  cities ??= cityList.records.map(decodeCity);
  return cities
    .filter(city => {
      const { eastKm, northKm } = projectPoint(center, city);
      return Math.hypot(eastKm, northKm) <= radiusKm;
    })
    .slice(0, limit);
}
