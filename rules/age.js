import { isCalendarDate, toCalendarDate } from './time.js';

/** Comparing `MM-DD` as text makes a 29 February birthday fall on 1 March in other years. */
export function calculateAge(birthDate, now) {
  const today = toCalendarDate(now);
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/** Returns the latest birth date of a person who is at least `age` years old at `now`. */
export function getLatestBirthDate(age, now) {
  const year = now.getUTCFullYear() - age;
  const sameDay = `${year}-${toCalendarDate(now).slice(5)}`;
  return isCalendarDate(sameDay) ? sameDay : `${year}-02-28`;
}
