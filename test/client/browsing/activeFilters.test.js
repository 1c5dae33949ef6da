import { DEFAULT_FILTERS, filtersSchema } from '@rifqa/rules';
import { expect, test } from 'vitest';
import {
  countActiveFilters,
  getWiderDistanceKm,
  listDistanceStepsKm,
  toDistance,
} from '../../../src/features/discover/activeFilters.js';

test.each(['km', 'mi'])('every distance step in %s is a valid filter', units => {
  const refusedSteps = listDistanceStepsKm(units).filter(
    maxKm => !filtersSchema.isValidSync({ maxKm }),
  );
  expect(refusedSteps).toEqual([]);
});

test('the distance steps in miles display as round numbers', () => {
  const values = listDistanceStepsKm('mi').map(km => toDistance(km, 'mi').value);
  expect(values).toEqual([5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 250, 300]);
});

test.each([
  [10, 'km', 20],
  [250, 'km', 500],
  [300, 'km', null],
  [80, 'mi', 161],
])('%i km, shown in %s, widens to %s', (maxKm, units, expectedKm) => {
  expect(getWiderDistanceKm(maxKm, units)).toBe(expectedKm);
});

test.each([
  [{}, 0],
  [{ ageMin: 25, ageMax: 30 }, 1],
  [{ maxKm: 50, prayers: ['always', 'usually'] }, 2],
])('%j counts as %i active filters', (filters, expectedCount) => {
  expect(countActiveFilters({ ...DEFAULT_FILTERS, ...filters }, false)).toBe(expectedCount);
});

test('paid filters count only with Premium', () => {
  const filters = { ...DEFAULT_FILTERS, ethnicities: ['arab'], verifiedOnly: true };
  expect(countActiveFilters(filters, true)).toBe(2);
  expect(countActiveFilters(filters, false)).toBe(0);
});
