// One by one, or whatever else of the library a screen uses would be bundled with these, for start-up.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import * as v from 'valibot';

/** Wide enough for a wrong clock, and far from where dates overflow. */
const PLAUSIBLE = { from: Date.UTC(1900, 0), until: Date.UTC(2200, 0) } as const;

/** False for an invalid date. */
const isPlausible = (ms: number): boolean => ms >= PLAUSIBLE.from && ms < PLAUSIBLE.until;

// Start-up checks thousands of each of the three below, so each is one test and not a pipe of several.

/** A calendar day, `YYYY-MM-DD`. Days sort as text, and are stepped by the calendar, never by 24 hours. */
export type Day = string;
export const Day = v.custom<Day>((day) => {
  if (typeof day !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(day)) return false;
  const date = new Date(day);
  // 31 February parses, as a day in March.
  return isPlausible(date.getTime()) && date.getUTCDate() === Number(day.slice(8));
});

/** A moment, as an ISO date and time. */
export const Instant = v.custom<string>(
  (text) => typeof text === 'string' && /^\d{4}-\d\d-\d\d/.test(text) && isPlausible(Date.parse(text)),
);

export const Count = v.custom<number>((count) => Number.isSafeInteger(count) && (count as number) >= 0);

export const DAY_MS = 86_400_000;

/**
 * Days since 1970. A bare date parses as UTC, where every day has 24 hours. `| 0` makes it an integer to the engine
 * as well, which then saves it in a third of the space.
 */
export const dayNumber = (day: Day): number => (Date.parse(day) / DAY_MS) | 0;

export const localDay = (moment: Date): Day => formatISO(moment, { representation: 'date' });

export const dayAfter = (day: Day, days = 1): Day => localDay(addDays(noonOf(day), days));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));

/** `count` days in a row, starting with `first`. */
export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => dayAfter(first, index));

/** The moment at which the local wall clock shows `time` (`HH:MM`) on `day`. */
export const atTime = (day: Day, time: string): Date => new Date(`${day}T${time}`);

export const noonOf = (day: Day): Date => atTime(day, '12:00');
