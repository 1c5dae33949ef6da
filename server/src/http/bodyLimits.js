import { Refusal } from '@rifqa/rules';

/** The largest valid body, a new profile, has a depth of 2 and about 60 values. */
export const BODY_LIMITS = { bytes: 64 * 1024, depth: 8, valueCount: 500 };

const getChildren = value => (value && typeof value === 'object' ? Object.values(value) : []);

/** Validation builds an error for each invalid value, and thousands would block the event loop. */
export function assertBodyWithinLimits(body) {
  let valueCount = 0;
  let values = getChildren(body);
  for (let depth = 1; values.length > 0; depth += 1) {
    valueCount += values.length;
    if (depth > BODY_LIMITS.depth || valueCount > BODY_LIMITS.valueCount) {
      throw new Refusal('too_large');
    }
    values = values.flatMap(getChildren);
  }
}
