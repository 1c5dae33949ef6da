import {
  chooseLanguage,
  DEFAULT_FILTERS,
  expandSects,
  getAppliedFilters,
  getSubjectContext,
} from '@rifqa/rules';
import { expect, test } from 'vitest';

test.each([
  [{ createdFor: 'self', gender: 'female' }, undefined],
  [{ createdFor: 'sibling', gender: 'male' }, 'male'],
  [{ createdFor: 'daughter', gender: 'female', isHandedOver: true }, undefined],
])('text about %o has the context %s', (profile, expectedContext) => {
  expect(getSubjectContext(profile)).toBe(expectedContext);
});

test('a filter for Sunni includes its four madhhabs', () => {
  expect(expandSects(['sunni', 'hanafi'])).toEqual([
    'sunni',
    'hanafi',
    'maliki',
    'shafii',
    'hanbali',
  ]);
});

test('paid filters apply only with Premium', () => {
  const filters = { ...DEFAULT_FILTERS, ageMin: 25, ethnicities: ['arab'], verifiedOnly: true };
  expect(getAppliedFilters(filters, true)).toEqual(filters);
  expect(getAppliedFilters(filters, false)).toEqual({ ...DEFAULT_FILTERS, ageMin: 25 });
});

test.each([
  [['ja', 'ur', 'en'], 'ur'],
  [['ja'], 'en'],
])('the preferences %o choose the language %s', (languageCodes, expectedLanguage) => {
  expect(chooseLanguage(languageCodes)).toBe(expectedLanguage);
});
