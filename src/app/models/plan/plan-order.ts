import type { DayLoad } from './plan-day';
import { isUnseen, type QuestionHistory } from '../recall/question-history';
import { risk } from './risk';

const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

const sortedBy = <T>(items: readonly T[], rank: (item: T, index: number) => number): T[] =>
  items
    .map((item, index) => ({ item, place: rank(item, index) }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);

/** Mixes two lists evenly, keeping the order of each. */
const interleaved = <T>(first: readonly T[], second: readonly T[]): T[] =>
  sortedBy([...first, ...second], (_, index) =>
    index < first.length ? index / first.length : (index - first.length + 0.5) / second.length,
  );

/**
 * The whole bank in the order of the day: first the day's load, with new questions and reviews mixed, and then the
 * rest, which stands in for any that a mock exam takes. The order holds all day.
 */
export function planOrder(histories: readonly QuestionHistory[], { fresh, reviews }: DayLoad): QuestionHistory[] {
  // Steps of the golden ratio spread any stretch of the list evenly over the topics, with no need for chance.
  const spread = sortedBy(histories, (_, index) => (index * GOLDEN_RATIO) % 1);
  const unseen = spread.filter(({ atDawn }) => isUnseen(atDawn));
  const seen = sortedBy(
    spread.filter(({ atDawn }) => !isUnseen(atDawn)),
    ({ atDawn }) => -risk(atDawn),
  );
  return [
    ...interleaved(seen.slice(0, reviews), unseen.slice(0, fresh)),
    ...unseen.slice(fresh),
    ...seen.slice(reviews),
  ];
}
