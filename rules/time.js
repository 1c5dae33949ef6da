export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const addMilliseconds = (date, milliseconds) => new Date(date.getTime() + milliseconds);
export const addDays = (date, dayCount) => addMilliseconds(date, dayCount * DAY_MS);

/** Returns the UTC calendar date of `date` as `YYYY-MM-DD`. */
export const toCalendarDate = date => date.toISOString().slice(0, 10);

export function isCalendarDate(text) {
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && toCalendarDate(date) === text;
}
