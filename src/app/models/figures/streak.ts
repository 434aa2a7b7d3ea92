import { type Day, dayNumber } from '../time/day';
import type { DayTotal, DayTotals } from './day-totals';
import { studyDay, studyDayElsewhere, utcOffsetAt } from '../time/study-day';
import { daysAhead, isMisdatedStreak } from '../time/wrong-clock';

type Visit = readonly [Day, Pick<DayTotal, 'startedAt' | 'utcOffset'>];

const skipsADay = (from: Day, to: Day): boolean => dayNumber(to) - dayNumber(from) > 1;

/** No day was missed between the two, by the clock of either place: flying east must not break a streak. */
function follows([earlierDay, earlier]: Visit, [laterDay, later]: Visit): boolean {
  if (!skipsADay(earlierDay, laterDay)) return true;
  if (earlier.utcOffset === undefined || earlier.utcOffset === later.utcOffset) return false;
  return !skipsADay(earlierDay, studyDayElsewhere(later.startedAt, earlier.utcOffset));
}

/** Each unbroken run of study days, with its last day. */
function runs(days: DayTotals): { length: number; last: Visit }[] {
  const found: { length: number; last: Visit }[] = [];
  for (const visit of Object.entries(days).sort(([a], [b]) => (a < b ? -1 : 1))) {
    const run = found.at(-1);
    if (run && follows(run.last, visit)) Object.assign(run, { length: run.length + 1, last: visit });
    else found.push({ length: 1, last: visit });
  }
  return found;
}

const longest = (found: readonly { length: number }[]): number => Math.max(0, ...found.map(({ length }) => length));

/** Consecutive study days up to today or yesterday. A run that ends a little later counts: the clock was set back. */
export function streak(days: DayTotals, now: Date): number {
  const today: Visit = [studyDay(now), { startedAt: now.getTime(), utcOffset: utcOffsetAt(now) }];
  const isAlive = (last: Visit): boolean =>
    follows(last, today) && !isMisdatedStreak(daysAhead(last[1].startedAt, now));
  return longest(runs(days).filter(({ last }) => isAlive(last)));
}

export const longestStreak = (days: DayTotals): number => longest(runs(days));
