import {
  DEFAULT_FILTERS,
  getAppliedFilters,
  LIMITS,
  toDisplayDistance,
  toWholeKm,
} from '@rifqa/rules';

const DISTANCE_STEPS = [5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 250, 300, 400, 500];

/** Returns the `maxKm` values that are round numbers in `units`. */
export const listDistanceStepsKm = units =>
  DISTANCE_STEPS.map(step => toWholeKm(step, units)).filter(km => km <= LIMITS.distanceMaxKm);

export const toDistance = (km, units) => ({ value: toDisplayDistance(km, units), units });

/** Returns about twice `maxKm`, or null, which is anywhere, past the last step. */
export const getWiderDistanceKm = (maxKm, units) =>
  listDistanceStepsKm(units).find(km => km >= maxKm * 1.9) ?? null;

/** The two ends of the age range count as one filter. */
export function countActiveFilters(filters, isPremium) {
  const { ageMin, ageMax, ...others } = getAppliedFilters(filters, isPremium);
  const hasAgeRange = ageMin !== DEFAULT_FILTERS.ageMin || ageMax !== DEFAULT_FILTERS.ageMax;
  return [hasAgeRange, ...Object.values(others)].filter(value =>
    Array.isArray(value) ? value.length > 0 : value,
  ).length;
}
