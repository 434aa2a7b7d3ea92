import type { Deck } from '../card-state';
import { type Day, dayAfter, daysFrom, noonOf } from '../time/day';
import type { DayTotals } from './day-totals';
import { studyDay } from '../time/study-day';

/** Monday to Sunday of the week that `today` is in. */
export function weekOf(days: DayTotals, today: Day): { day: Day; studied: boolean }[] {
  const monday = dayAfter(today, -((noonOf(today).getDay() + 6) % 7));
  return daysFrom(monday, 7).map((day) => ({ day, studied: day in days }));
}

/** A miss sets `reps` to 0, so a card at 1 with a lapse behind it has just been put right. */
export function mistakesFixedOn(today: Day, deck: Deck): number {
  return [...deck.values()].filter(
    ({ reps, lapses, lastAnsweredAt }) => reps === 1 && lapses > 0 && studyDay(new Date(lastAnsweredAt)) === today,
  ).length;
}
