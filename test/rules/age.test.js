import {
  addDays,
  calculateAge,
  getLatestBirthDate,
  isCalendarDate,
  toCalendarDate,
} from '@rifqa/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['2009-06-15', '2027-06-14T23:59:59Z', 17],
  ['2009-06-15', '2027-06-15', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
  ['1964-12-31', '2027-01-01', 62],
])('someone born on %s is, at %s, %i', (birthDate, now, expectedAge) => {
  expect(calculateAge(birthDate, new Date(now))).toBe(expectedAge);
});

test('the latest birth date for an age is the exact boundary of that age', () => {
  const date = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2104-12-31'),
    noInvalidDate: true,
  });
  const property = fc.property(date, fc.integer({ min: 18, max: 110 }), (now, age) => {
    const birthDate = getLatestBirthDate(age, now);
    const nextDate = toCalendarDate(addDays(new Date(birthDate), 1));
    expect([calculateAge(birthDate, now), calculateAge(nextDate, now)]).toEqual([age, age - 1]);
  });
  const examples = [
    [new Date('2028-02-29'), 18],
    [new Date('2026-02-28'), 18],
  ];
  fc.assert(property, { seed: 1, numRuns: 500, examples });
});

test.each(['1999-02-29', '1998-13-01', '1998-3-1', '01/03/1998', '1998-03', ''])(
  '"%s" is not a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
