import {
  countCharacters,
  extractDigits,
  getTextDirection,
  isBlank,
  normalizeEmail,
  normalizeLine,
  normalizeText,
} from '@rifqa/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['  salam\n', 5],
  ['🌙', 1],
  ['🧕🏽', 2],
  ['one\r\ntwo', 7],
])('%j has %i characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test.each(['می\u200cخواهم', '👨\u200d👩\u200d👧', 'one\n\ntwo'])('normalizing keeps %j', text => {
  expect(normalizeText(text)).toBe(text);
});

test.each([normalizeText, normalizeLine])(
  '%o is idempotent and gives text that PostgreSQL accepts',
  normalize => {
    const unit = fc.constantFrom('a', 'م', ' ', '\n', '\0', '\u202e', '\ud83c', '\udf19');
    const property = fc.property(fc.string({ unit }), text => {
      const normalizedText = normalize(text);
      expect(normalize(normalizedText)).toBe(normalizedText);
      expect(normalizedText.isWellFormed()).toBe(true);
      expect(normalizedText).not.toContain('\0');
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  },
);

test.each(['', '\u00a0\n', '\u200f\u200b', '\0\u200b'])('%j is blank', text => {
  expect(isBlank(text)).toBe(true);
});

test.each(['٤٠٧١٩٣', '۴۰۷۱۹۳', '४०७१९३', '৪০৭১৯৩', '４０７１９３', ' 407 193\n', '\u200f407-193'])(
  'the code %j is read as 407193',
  text => {
    expect(extractDigits(text)).toBe('407193');
  },
);

test.each([
  'Nur7@Example.org ',
  '\u200fnur7@example.org\u200e',
  'nur٧@example.org',
  'nur7＠example.org\u00a0',
])('the address %j is normalized', text => {
  expect(normalizeEmail(text)).toBe('nur7@example.org');
});

test.each([
  ['MBA کے بعد لاہور میں کام', 'rtl'],
  ['السلام عليكم', 'rtl'],
  ['سلام, how is your family?', 'ltr'],
  ['আমি ঢাকায় থাকি', 'ltr'],
  ['123 🌙', 'ltr'],
])('"%s" reads %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
