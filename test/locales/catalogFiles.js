import { readdirSync, readFileSync } from 'node:fs';

const ROOT_URL = new URL('../../', import.meta.url);

// The error code `too_many` is not a plural form.
export const PLURAL_SUFFIX = /(?<!too)_(zero|one|two|few|many|other)$/;

export const resolveUrl = path => new URL(path, ROOT_URL);

export const LOCALE_CODES = readdirSync(resolveUrl('locales'));

const flattenEntries = (value, path) =>
  typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...path, key]));

/** Returns the strings of `locales/<language>/<catalogName>.json` by dotted key. */
export function readCatalog(language, catalogName) {
  const json = readFileSync(resolveUrl(`locales/${language}/${catalogName}.json`), 'utf8');
  return Object.fromEntries(flattenEntries(JSON.parse(json), []));
}

/** Returns the text of all code and templates under `directory`. */
export const readSources = directory =>
  readdirSync(resolveUrl(directory), { recursive: true })
    .filter(path => /\.(m?js|jsx|eta)$/.test(path))
    .map(path => readFileSync(resolveUrl(`${directory}/${path}`), 'utf8'))
    .join('\n');
