// Makes the globals resemble a phone's, before any library can detect the ones that Node adds.
const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

// Some of these exist in the newest Hermes only. The app depends on none of them.
const UNAVAILABLE_BUILT_INS = [
  [Intl, Object.getOwnPropertyNames(Intl).filter(name => !HERMES_INTL_NAMES.includes(name))],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [globalThis, ['crypto', 'structuredClone', 'TextDecoder', 'WebAssembly']],
];

for (const [owner, names] of UNAVAILABLE_BUILT_INS) {
  for (const name of names) delete owner[name];
}

// axios checks for this global when it loads. `connectNetwork` replaces it.
globalThis.XMLHttpRequest = class {};
