import { addDays, differenceInCalendarDays, formatISO, parseISO } from 'date-fns';
import * as v from 'valibot';

/** A calendar day, `YYYY-MM-DD`. Days sort as text, and are stepped by the calendar, never by 24 hours. */
export type Day = string;
export const Day = v.pipe(v.string(), v.isoDate());

/** A moment, as an ISO date and time. */
export const Instant = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const localDay = (moment: Date): Day => formatISO(moment, { representation: 'date' });

export const dayAfter = (day: Day, days = 1): Day => localDay(addDays(parseISO(day), days));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(parseISO(to), parseISO(from));

/** `count` days in a row, starting with `first`. */
export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => dayAfter(first, index));

/** The moment at which the local wall clock shows `time` (`HH:MM`) on `day`. */
export const atTime = (day: Day, time: string): Date => new Date(`${day}T${time}`);
