import { randomUUID } from 'node:crypto';
import {
  aboutSchema,
  basicsSchema,
  DEFAULT_FILTERS,
  emailSchema,
  ERROR_STATUSES,
  filtersSchema,
  messageSchema,
  newProfileSchema,
  parseInput,
  passwordSchema,
  reportSchema,
  signUpSchema,
} from '@rifqa/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SIGN_UP = { email: 'nur@example.org', password: 'eight ch', consent: true };

function getOutcome(schema, input, context) {
  try {
    parseInput(schema, input, context);
    return 'ok';
  } catch (refusal) {
    return refusal.code;
  }
}

test.each([
  [7, 'password_length'],
  [8, 'ok'],
  [200, 'ok'],
  [201, 'password_length'],
])('a password of %i code points gives %s', (length, expectedOutcome) => {
  expect(getOutcome(signUpSchema, { ...SIGN_UP, password: '🌙'.repeat(length) })).toBe(
    expectedOutcome,
  );
});

test('a password keeps its spaces and has its accents composed', () => {
  expect(parseInput(passwordSchema, { password: ' cafe\u0301 ' }).password).toBe(' caf\u00e9 ');
});

test.each([
  ["o'neil+rifqa@mail.example.co.uk", 'ok'],
  ['', 'required'],
  ['nur@example', 'email_invalid'],
  ['nur@example.org.', 'email_invalid'],
  ['nur@example.org, ali@example.org', 'email_invalid'],
  ['Nur <nur@example.org>', 'email_invalid'],
])('the address "%s" gives %s', (email, expectedOutcome) => {
  expect(getOutcome(emailSchema, { email })).toBe(expectedOutcome);
});

test.each([
  ['2009-06-15', 'ok'],
  ['2009-06-16', 'under_age'],
  ['1419-11-02', 'out_of_range'],
  [null, 'birth_date_required'],
])('on 2027-06-15 the birth date %s gives %s', (birthDate, expectedOutcome) => {
  const context = { now: new Date('2027-06-15') };
  expect(getOutcome(basicsSchema.pick(['birthDate']), { birthDate }, context)).toBe(
    expectedOutcome,
  );
});

test.each([
  ['١٦٥', 165],
  [' 165 ', 165],
  ['', null],
])('a height typed as "%s" is %s', (heightCm, expectedCm) => {
  expect(parseInput(aboutSchema, { heightCm }).heightCm).toBe(expectedCm);
});

test.each(['1.65', '1,65', `5'5"`])('a height typed as %s is refused, not guessed', heightCm => {
  expect(['invalid', 'out_of_range']).toContain(getOutcome(aboutSchema, { heightCm }));
});

test('the default filters are 18 to 80, anywhere, with nothing chosen', () => {
  const { ageMin, ageMax, maxKm, ...choices } = DEFAULT_FILTERS;
  expect([ageMin, ageMax, maxKm]).toEqual([18, 80, null]);
  expect(Object.values(choices).flat().filter(Boolean)).toEqual([]);
});

test.each([{ ageMin: 17 }, { ageMin: 40, ageMax: 30 }, { maxKm: 4 }, { maxKm: 501 }])(
  'the filters %o are out of range',
  filters => {
    expect(getOutcome(filtersSchema, filters)).toBe('out_of_range');
  },
);

test.each([
  [2000, 'ok'],
  [2001, 'too_long'],
])('a chat text of %i code points gives %s', (length, expectedOutcome) => {
  const message = {
    chatId: randomUUID(),
    clientId: randomUUID(),
    type: 'text',
    text: '🌙'.repeat(length),
  };
  expect(getOutcome(messageSchema, message)).toBe(expectedOutcome);
});

test.each(
  Object.entries({ signUpSchema, newProfileSchema, filtersSchema, messageSchema, reportSchema }),
)('every message of %s is an error code', (_, schema) => {
  const input = fc.dictionary(
    fc.constantFrom(...Object.keys(schema.fields)),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const property = fc.asyncProperty(input, async values => {
    const { errors = [] } = await schema
      .validate(values, { abortEarly: false })
      .catch(error => error);
    expect(errors.filter(code => !(code in ERROR_STATUSES))).toEqual([]);
  });
  return fc.assert(property, { seed: 1 });
});
