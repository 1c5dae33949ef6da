import { expect } from 'vitest';

export const expectRefusal = (request, code, details = {}) =>
  expect(request).rejects.toMatchObject({ code, ...details });

/** Resolves to the number of `requests` with each outcome: `ok` or a refusal's code. */
export async function countOutcomes(requests) {
  const counts = {};
  for (const { status, reason } of await Promise.allSettled(requests)) {
    const outcome = status === 'fulfilled' ? 'ok' : reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Starts `count` calls at once and returns their promises. */
export const startConcurrently = (count, start) =>
  Array.from({ length: count }, (_, index) => start(index));
