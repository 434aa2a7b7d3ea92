import { DAY_MS } from './day';

// The log keeps each answer's date as the clock gave it. Nothing is rewritten, because a clock that was ahead then
// looks the same as one that is behind now. These rules keep either from doing lasting harm.

/** A change of time zone moves a date by two days at most. An answer further ahead says nothing of when to review it. */
export const isMisdated = (daysAhead: number): boolean => daysAhead > 2;

/** How long ago an answer was, by day numbers. A misdated one is taken to be old, so that its question comes back. */
export const daysSinceAnswer = (answerDay: number, today: number): number =>
  isMisdated(answerDay - today) ? 30 : Math.max(0, today - answerDay);

/** A streak is given more room, so that it outlasts a clock set back by a few weeks. */
export const isMisdatedStreak = (daysAhead: number): boolean => daysAhead > 30;

export const daysAhead = (momentMs: number, now: Date): number => (momentMs - now.getTime()) / DAY_MS;

/** Inside the years that records may have (`day.ts`), with room for the longest interval. */
const STORABLE_MS = { min: Date.UTC(1901, 0), max: Date.UTC(2198, 0) } as const;

/** The clock's reading, or the nearest one from which no record is made that the app would refuse to read. */
export const storableTime = (clockMs: number): Date =>
  new Date(Math.min(STORABLE_MS.max, Math.max(STORABLE_MS.min, clockMs)));
