import { type Deck, isDue } from '../card-state';
import { type Day, daysFrom } from '../time/day';
import { startOfStudyDay, studyDay } from '../time/study-day';

export const FORECAST_DAYS = 14;

/**
 * The reviews of each of the next study days: the plan's, up to the exam, or with no plan the cards that fall due.
 * Today's are then all that is overdue.
 */
export function forecast(
  deck: Deck,
  today: Day,
  planned: readonly { day: Day; reviews: number }[] | null,
): { day: Day; due: number }[] {
  if (planned) return planned.slice(0, FORECAST_DAYS).map(({ day, reviews }) => ({ day, due: reviews }));
  const counts = new Map(daysFrom(today, FORECAST_DAYS).map((day) => [day, 0]));
  const dawn = startOfStudyDay(today);
  for (const card of deck.values()) {
    const day = isDue(card, dawn) ? today : studyDay(new Date(card.dueAt));
    const count = counts.get(day);
    if (count !== undefined) counts.set(day, count + 1);
  }
  return [...counts].map(([day, due]) => ({ day, due }));
}
