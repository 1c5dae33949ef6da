import { expect, test } from 'vitest';
import { compareProfiles } from '../../../src/features/members/compareProfiles.js';

const HYDERABAD_INDIA = { name: 'Hyderabad', country: 'IN' };
const HYDERABAD_PAKISTAN = { name: 'Hyderabad', country: 'PK' };
const BASE_ANSWERS = { city: HYDERABAD_INDIA, languages: [], relocate: false };

const compareAnswers = (own, other) =>
  compareProfiles({ ...BASE_ANSWERS, ...own }, { ...BASE_ANSWERS, ...other });

test('only equal answers and common languages are shared', () => {
  const own = { prayer: 'always', sect: 'hanafi', languages: ['en', 'ur'] };
  const other = { prayer: 'always', sect: 'maliki', languages: ['ar', 'en'] };
  expect(compareAnswers(own, other)).toEqual({
    sharedFields: ['prayer'],
    sharedLanguages: ['en'],
    differences: [],
  });
});

test('a missing or undecided answer is not shared', () => {
  const answers = { sect: null, marriageTimeline: 'unsure', ethnicity: 'unlisted' };
  expect(compareAnswers(answers, answers).sharedFields).toEqual([]);
});

test.each([
  [{ wantsChildren: 'yes' }, { wantsChildren: 'no' }, ['children']],
  [{ wantsChildren: 'open' }, { wantsChildren: 'no' }, []],
  [{}, { city: HYDERABAD_PAKISTAN }, ['neitherRelocates']],
  [{ relocate: true }, { city: HYDERABAD_PAKISTAN }, ['oneRelocates']],
  [{ relocate: true }, { city: HYDERABAD_PAKISTAN, relocate: true }, []],
])('%j and %j have the differences %j', (own, other, expected) => {
  expect(compareAnswers(own, other).differences).toEqual(expected);
});
