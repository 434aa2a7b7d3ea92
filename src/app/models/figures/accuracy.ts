import type { Bank } from '../bank/bank';
import type { Histories } from '../history/history';
import { type Day, dayAfter, dayNumber, daysFrom } from '../time/day';
import { percent } from './readiness';

export const ACCURACY_DAYS = 30;

/**
 * Of the bank's questions that were answered on each of the last study days, the percent with no miss that day. It is
 * null where none was. Blanks stay out.
 */
export function accuracyByDay(
  { questions }: Bank,
  histories: Histories,
  today: Day,
): { day: Day; accuracy: number | null }[] {
  const first = dayAfter(today, 1 - ACCURACY_DAYS);
  const tallies = daysFrom(first, ACCURACY_DAYS).map((day) => ({ day, answered: 0, right: 0 }));
  const start = dayNumber(first);
  for (const { id } of questions) {
    const { days = [], missedOn = [] } = histories[id] ?? {};
    for (const day of days) {
      const tally = tallies[day - start];
      if (!tally) continue;
      tally.answered++;
      if (!missedOn.includes(day)) tally.right++;
    }
  }
  return tallies.map(({ day, answered, right }) => ({ day, accuracy: answered ? percent(right, answered) : null }));
}
