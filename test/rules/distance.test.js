import {
  calculateDistanceKm,
  CHOICES,
  getSearchRadiusKm,
  toDisplayDistance,
  toWholeKm,
} from '@rifqa/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const position = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  ['London to Paris', { lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }, 343.56],
  ['across the 180th meridian', { lat: 0, lng: 179.95 }, { lat: 0, lng: -179.95 }, 11.12],
  ['between antipodes', { lat: 40, lng: 30 }, { lat: -40, lng: -150 }, 20_015.11],
])('the distance %s', (_, from, to, expectedKm) => {
  expect(calculateDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});

test('distance is symmetric', () => {
  const property = fc.property(position, position, (from, to) => {
    expect(calculateDistanceKm(from, to)).toBeCloseTo(calculateDistanceKm(to, from), 6);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [0.99, 'km', 0],
  [1, 'km', 1],
  [12.4, 'km', 12],
  [12.5, 'km', 13],
  [1.6, 'mi', 0],
  [1.61, 'mi', 1],
])('%s km is displayed in %s as %i', (distanceKm, units, expectedValue) => {
  expect(toDisplayDistance(distanceKm, units)).toBe(expectedValue);
});

test.each(CHOICES.units)(
  'a limit in %s admits exactly the distances displayed within it',
  units => {
    const property = fc.property(fc.integer({ min: 5, max: 300 }), limit => {
      const radiusKm = getSearchRadiusKm(toWholeKm(limit, units), units);
      expect(toDisplayDistance(radiusKm - 0.001, units)).toBe(limit);
      expect(toDisplayDistance(radiusKm + 0.001, units)).toBe(limit + 1);
    });
    fc.assert(property, { seed: 1 });
  },
);
