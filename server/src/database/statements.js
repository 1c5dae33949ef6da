import sql, { join, raw } from 'sql-template-tag';

const toColumn = key => raw(key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));

// The keys of `record` become SQL, so they must come from code or a schema and never from input.

/** Builds `(columns) values (...)` for an insert. */
export const buildValues = record =>
  sql`(${join(Object.keys(record).map(toColumn))}) values (${join(Object.values(record))})`;

/** Builds `column = value, ...` for an update. */
export const buildAssignments = record =>
  join(Object.entries(record).map(([key, value]) => sql`${toColumn(key)} = ${value}`));
