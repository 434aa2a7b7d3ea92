import { type Day, dayAfter, daysFrom } from '../time/day';
import type { DayTotals } from './day-totals';
import { percent } from './readiness';

export const ACCURACY_DAYS = 30;

/** Percent right on each of the last study days, or null where nothing was answered. Blanks stay out. */
export function accuracyByDay(days: DayTotals, today: Day): { day: Day; accuracy: number | null }[] {
  return daysFrom(dayAfter(today, 1 - ACCURACY_DAYS), ACCURACY_DAYS).map((day) => {
    const total = days[day];
    return { day, accuracy: total?.answered ? percent(total.correct, total.answered) : null };
  });
}
