import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@rifqa/rules';
import { openSync } from 'fontkit';
import { describe, expect, test } from 'vitest';
import { getFormatters } from '../../src/i18n/formatters.js';
import { createTypography } from '../../src/theme/typography.js';
import { LOCALE_CODES, PLURAL_SUFFIX, readCatalog, resolveUrl } from './catalogFiles.js';

/** The app passes the gender of the person described, so a language can add a `_female` form. */
const GENDERED_KEY = new RegExp(
  `^(${[
    'choices\\.(createdBy|faithLevel|prayer|maritalHistory|hasChildren|wantsChildren)',
    'choices\\.(marriageTimeline|relocate|sect|education|faithBackground|ethnicity)',
    'choices\\.(departureReason|reportReason)',
    'member\\.(createdBy|nowRunBy)',
    'chat\\.(typing|endedBy_|writtenBy)',
    'family\\.(askToConfirm|consentMessage|confirmedBy|handOver|handoverMessage|handedOver)',
    'interests\\.declineMessage',
    'block\\.(title|done)',
    'alerts\\.(message|interest|accepted)',
  ].join('|')}).*female$`,
);

const listPlaceholders = text => [...new Set(text.match(/(?<={{)\w+/g))].sort();

function listExpectedKeys(english, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return Object.keys(english).flatMap(key => {
    if (!PLURAL_SUFFIX.test(key)) return key;
    return key.endsWith('_other')
      ? pluralCategories.map(category => key.replace(/other$/, category))
      : [];
  });
}

/** A plural form that serves a single number can spell that number out. */
function canOmitCount(key, language) {
  const rules = new Intl.PluralRules(language);
  const counts = Array.from({ length: 200 }, (_, index) => index + 1);
  return counts.filter(count => key.endsWith(`_${rules.select(count)}`)).length <= 1;
}

test('every interface language has a catalog', () => {
  expect(LOCALE_CODES.toSorted()).toEqual(LANGUAGES.toSorted());
});

describe.each(LOCALE_CODES)('locale %s:', language => {
  describe.each(['app', 'server', 'names'])('%s.json', catalogName => {
    const english = readCatalog('en', catalogName);
    const catalog = readCatalog(language, catalogName);
    const findKeys = isFaulty => Object.keys(catalog).filter(key => isFaulty(key, catalog[key]));
    const getSource = key =>
      english[key.replace(PLURAL_SUFFIX, '_other')] ?? english[key.replace(/_female$/, '')];

    test('has every key and plural form', () => {
      expect(listExpectedKeys(english, language).filter(key => !catalog[key])).toEqual([]);
    });

    test('has no key that the product never asks for', () => {
      const expectedKeys = new Set(listExpectedKeys(english, language));
      expect(
        findKeys(key => !expectedKeys.has(key) && !(GENDERED_KEY.test(key) && getSource(key))),
      ).toEqual([]);
    });

    test('keeps the placeholders of each English string', () => {
      function hasWrongPlaceholders(key, text) {
        const isRequired = name => name !== 'count' || !canOmitCount(key, language);
        const describePlaceholders = string => listPlaceholders(string).filter(isRequired).join();
        return describePlaceholders(text) !== describePlaceholders(getSource(key) ?? '');
      }
      expect(findKeys(hasWrongPlaceholders)).toEqual([]);
    });

    if (language !== 'en' && catalogName !== 'names') {
      test('leaves no English phrase as filler', () => {
        const countWords = text => text.replace(/{{.*?}}/g, '').match(/[a-z]{2,}/gi)?.length ?? 0;
        expect(findKeys((key, text) => text === getSource(key) && countWords(text) > 2)).toEqual(
          [],
        );
      });
    }
  });

  test('the bundled fonts have every letter and digit', () => {
    const strings = Object.values({
      ...readCatalog(language, 'app'),
      ...readCatalog(language, 'names'),
    });
    const digits = getFormatters(language).formatNumber(1234567890);
    const characters = [...new Set((strings.join('') + digits).replace(/[\s\p{Cf}]/gu, ''))];

    for (const fontName of Object.values(createTypography(language).fonts)) {
      const font = openSync(fileURLToPath(resolveUrl(`src/assets/fonts/${fontName}.ttf`)));
      expect(
        characters.filter(character => !font.hasGlyphForCodePoint(character.codePointAt(0))),
      ).toEqual([]);
    }
  });
});
