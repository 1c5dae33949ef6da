import { CHOICES, ERROR_STATUSES } from '@rifqa/rules';
import { expect, test } from 'vitest';
import { PLURAL_SUFFIX, readCatalog, readSources } from './catalogFiles.js';

const CONTEXT_SUFFIX = /_(male|female|self|family|parent|sibling)$/;
const BOOLEAN_CODES = ['true', 'false'];

const SOURCES = {
  app: readSources('src'),
  server: readSources('server/src') + readSources('server/templates'),
};
const ALL_WORDS = new Set(
  [readSources('rules'), readSources('tools'), ...Object.values(SOURCES)].join().match(/\w+/g),
);

const listBaseKeys = catalogName =>
  Object.keys(readCatalog('en', catalogName)).map(key =>
    key.replace(PLURAL_SUFFIX, '').replace(CONTEXT_SUFFIX, ''),
  );

/** Turns each key template, such as `tabs.${name}`, into a pattern that captures its variables. */
const listKeyPatterns = source =>
  [...source.matchAll(/`(\w+\.[^`\s]*\${[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\${.*?}/g, '(\\w+)')}$`),
  );

test.each(['app', 'server'])('every key of %s.json is used', catalogName => {
  const source = SOURCES[catalogName];
  const patterns = listKeyPatterns(source);
  const isBuiltByTemplate = key =>
    patterns.some(pattern =>
      pattern
        .exec(key)
        ?.slice(1)
        .every(word => ALL_WORDS.has(word)),
    );

  expect(
    listBaseKeys(catalogName).filter(
      key => !source.includes(`'${key}'`) && !isBuiltByTemplate(key),
    ),
  ).toEqual([]);
});

test.each([
  ['app', ['app']],
  ['server', ['server', 'console']],
])('every key that the %s names exists', (sourceName, catalogNames) => {
  const keys = new Set(catalogNames.flatMap(listBaseKeys));
  const namedKeys = [...SOURCES[sourceName].matchAll(/\bt\(\s*'([\w.]+)'/g)].map(match => match[1]);

  expect(namedKeys.filter(key => !keys.has(key))).toEqual([]);
});

test('the app translates exactly the stored choices', () => {
  const codesByField = { ...CHOICES, hasChildren: BOOLEAN_CODES, relocate: BOOLEAN_CODES };
  const expectedKeys = Object.entries(codesByField).flatMap(([name, codes]) =>
    codes.map(code => `choices.${name}.${code}`),
  );

  expect(
    listBaseKeys('app')
      .filter(key => key.startsWith('choices.'))
      .sort(),
  ).toEqual(expectedKeys.sort());
});

test('the app translates every refusal code', () => {
  expect(listBaseKeys('app')).toEqual(
    expect.arrayContaining(Object.keys(ERROR_STATUSES).map(code => `errors.${code}`)),
  );
});
