/** The columns of every table, in order. */
export const ROLES = [
  'signedOut',
  'unverified',
  'stranger',
  'blocked',
  'partner',
  'owner',
  'formerOwner',
  'wali',
  'revokedWali',
  'suspended',
  'moderator',
];

/** Returns a `{name, outcomes}` for each line after the heading, with `outcomes` by role. */
export function parseTable(text) {
  const [, ...lines] = text.trim().split('\n');
  return lines.map(line => {
    const cells = line.trim().split(/ +/);
    return {
      name: cells.slice(ROLES.length).join(' '),
      outcomes: Object.fromEntries(ROLES.map((role, index) => [role, cells[index]])),
    };
  });
}
