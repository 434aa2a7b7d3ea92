import { addDays, differenceInCalendarDays, formatISO } from 'date-fns';
import * as v from 'valibot';

/** Wide enough for a wrong clock, and far from where dates overflow. False for an invalid date. */
const isPlausible = (date: Date): boolean => date.getUTCFullYear() >= 1900 && date.getUTCFullYear() < 2200;

/** A calendar day, `YYYY-MM-DD`. Days sort as text, and are stepped by the calendar, never by 24 hours. */
export type Day = string;
export const Day = v.pipe(
  v.string(),
  v.isoDate(),
  // 31 February parses, as a day in March.
  v.check((day) => isPlausible(new Date(day)) && new Date(day).getUTCDate() === Number(day.slice(8))),
);

/** A moment, as an ISO date and time. */
export const Instant = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\d/),
  v.check((text) => isPlausible(new Date(text))),
);

export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const localDay = (moment: Date): Day => formatISO(moment, { representation: 'date' });

export const dayAfter = (day: Day, days = 1): Day => localDay(addDays(noonOf(day), days));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));

/** `count` days in a row, starting with `first`. */
export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => dayAfter(first, index));

/** The moment at which the local wall clock shows `time` (`HH:MM`) on `day`. */
export const atTime = (day: Day, time: string): Date => new Date(`${day}T${time}`);

export const noonOf = (day: Day): Date => atTime(day, '12:00');
