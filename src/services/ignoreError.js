/** The rejection handler of best-effort work that is repeated later or that nothing depends on. */
export function ignoreError() {}
