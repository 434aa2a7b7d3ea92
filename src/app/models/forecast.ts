import { type Deck, isDue } from './card-state';
import { type Day, daysFrom } from './day';
import { startOfStudyDay, studyDay } from './study-day';

export const FORECAST_DAYS = 14;

/** The reviews that fall due on each of the next study days. Today's include everything overdue. */
export function forecast(deck: Deck, today: Day): { day: Day; due: number }[] {
  const counts = new Map(daysFrom(today, FORECAST_DAYS).map((day) => [day, 0]));
  const dawn = startOfStudyDay(today);
  for (const card of deck.values()) {
    const day = isDue(card, dawn) ? today : studyDay(new Date(card.dueAt));
    const count = counts.get(day);
    if (count !== undefined) counts.set(day, count + 1);
  }
  return [...counts].map(([day, due]) => ({ day, due }));
}
