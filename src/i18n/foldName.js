// Latin accents, Arabic vowel and hamza marks, and the Devanagari and Bengali nukta.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u093c|\u09bc/g;
// Modifier letters (Lm) are excluded too: they are apostrophes and the Arabic tatweel.
const SEPARATORS = /[^\p{Ll}\p{Lo}\p{M}\p{N}]/gu;
const SAINT_ABBREVIATION = /^\s*st[\s.-]/;

// Variants that Unicode decomposition does not unify, keyed by their replacement.
const LETTER_VARIANTS = {
  a: 'ə',
  ae: 'æ',
  b: 'ɓ',
  d: 'đðɗ',
  h: 'ħ',
  i: 'ı',
  k: 'ƙ',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  ا: 'ٱ',
  ك: 'کڪ',
  ه: 'ةہھەۃ',
  ي: 'ىیےېۍ',
};

const REPLACEMENTS = new Map(
  Object.entries(LETTER_VARIANTS).flatMap(([replacement, variants]) =>
    [...variants].map(variant => [variant, replacement]),
  ),
);

/** Returns the search key of `text`: lowercase, without accents, separators or letter variants. */
export function foldName(text) {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SAINT_ABBREVIATION, 'saint')
    .replace(OPTIONAL_MARKS, '')
    .replace(SEPARATORS, '');
  return [...letters].map(letter => REPLACEMENTS.get(letter) ?? letter).join('');
}
