import fc from 'fast-check';

/** Set FUZZ_SEED and FUZZ_SCALE for a longer search than the suite's. */
export const getRunOptions = runCount => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: runCount * Number(process.env.FUZZ_SCALE ?? 1),
});

// Values that PostgreSQL, a date parser, a template or a type coercion can fail on.
// prettier-ignore
const EDGE_VALUES = [
  null, true, -1, 1.5, 2 ** 31, 1e308, 5e-324, '', 'a\0', 'a\ud800', 'Infinity', 'constructor',
  '$t(brand) {{name}}', '0000-01-01', '2027-02-30T00:00:00.000Z',
  '00000000-0000-0000-0000-000000000000', 'a'.repeat(3000), [], [null], ['a', 'b'], {},
  { toString: 1, valueOf: 1 },
];

export const malformedValue = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

const encodeValue = value =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

/** Text for one path segment or query value, with broken percent-encoding among it. */
export const malformedUrlPart = fc.oneof(
  { arbitrary: malformedValue.map(encodeValue), weight: 3 },
  fc.constantFrom('%', '%00', '%c0%af', '%ed%a0%80', 'a%2Fb', 'a'.repeat(300)),
);

/** Returns the path, as a list of keys, of `value` itself and of everything inside it. */
export function listPaths(value) {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map(path => [key, ...path]))];
}

function replaceAtPath(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  const copy = structuredClone(value);
  copy[key] = replaceAtPath(value[key], remainingKeys, replacement);
  return copy;
}

/** Replaces one part of a valid `body`, so that the rest of it still passes validation. */
export const corruptBody = body =>
  fc
    .tuple(fc.constantFrom(...listPaths(body)), malformedValue)
    .map(([path, replacement]) => replaceAtPath(body, path, replacement));

/** Truncates `bytes`, or overwrites a few of them. */
export function corruptBytes(bytes) {
  const index = fc.nat(bytes.length - 1);
  const overwrites = fc.array(fc.tuple(index, fc.nat(255)), { minLength: 1 });
  return fc.oneof(
    index.map(length => bytes.subarray(0, length)),
    overwrites.map(entries => Object.assign(Buffer.from(bytes), Object.fromEntries(entries))),
  );
}
