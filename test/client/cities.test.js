import { expect, test } from 'vitest';
import { searchCities } from '../../src/features/cities/searchCities.js';

test.each([
  ['izmir', 'İzmir'],
  ['fes', 'Fès'],
  ['Koln', 'Köln'],
  ['DIYARBAKIR', 'Diyarbakır'],
  ['lodz', 'Łódź'],
])('ignores case and accents: %s', (text, expectedName) => {
  expect(searchCities(text)[0].name).toBe(expectedName);
});

test.each([
  ['Makkah', 'Mecca'],
  ['Bombay', 'Mumbai'],
  ['لاہور', 'Lahore'],
  ['Казань', 'Kazan'],
  ['ঢাকা', 'Dhaka'],
  ['दिल्ली', 'Delhi'],
])('matches an alternate name: %s', (text, expectedName) => {
  expect(searchCities(text)[0].name).toBe(expectedName);
});

test.each([
  ['القاهره', 'Cairo'],
  ['القَاهِرَة', 'Cairo'],
  ['قاهرة', 'Cairo'],
  ['الاسكندريه', 'Alexandria'],
  ['كراچي', 'Karachi'],
])('ignores Arabic spelling variants: %s', (text, expectedName) => {
  expect(searchCities(text)[0].name).toBe(expectedName);
});

test.each([
  ['  kuala   lumpur ', 'Kuala Lumpur'],
  ['stoke on trent', 'Stoke-on-Trent'],
  ['ndjamena', "N'Djamena"],
  ['N’Djamena', "N'Djamena"],
  ['St. Petersburg, Russia', 'Saint Petersburg'],
])('ignores spaces and punctuation: %s', (text, expectedName) => {
  expect(searchCities(text)[0].name).toBe(expectedName);
});

test('distinguishes cities with the same name by region and country', () => {
  expect(searchCities('Hyderabad').slice(0, 2)).toMatchObject([
    { region: 'Telangana', country: 'IN' },
    { region: 'Sindh', country: 'PK' },
  ]);
});

test.each([
  ['Leeds, UK', 'GB'],
  ['London, Ontario', 'CA'],
  ['Hyderabad Pakistan', 'PK'],
  ['Birmingham United States', 'US'],
  ['طرابلس، لبنان', 'LB'],
])('ranks the trailing region or country first: %s', (text, expectedCountry) => {
  expect(searchCities(text)[0].country).toBe(expectedCountry);
});

test('ignores an unknown area after a comma', () => {
  expect(searchCities('Leeds, West Yorkshire')[0].name).toBe('Leeds');
});

test('ranks prefix matches by population', () => {
  expect(searchCities('lond')[0]).toMatchObject({ name: 'London', country: 'GB' });
});

test('ranks an exact name above the prefix of a larger city', () => {
  expect(searchCities('Bath')[0]).toMatchObject({ name: 'Bath', country: 'GB' });
});

test('includes a capital below the population threshold', () => {
  expect(searchCities('Vaduz')[0].country).toBe('LI');
});

test('returns the id, names and coordinates of a city', () => {
  expect(searchCities('Leeds')[0]).toEqual({
    id: 2644688,
    name: 'Leeds',
    region: 'England',
    country: 'GB',
    lat: expect.closeTo(53.8),
    lng: expect.closeTo(-1.55),
  });
});

test.each(['s', 'sa'])('limits the results to 20 distinct cities: %s', text => {
  expect(new Set(searchCities(text).map(city => city.id)).size).toBe(20);
});

test.each(['', '  ', ', UK', '|', '🌙', 'qqqzzz'])('returns no results for "%s"', text => {
  expect(searchCities(text)).toEqual([]);
});
