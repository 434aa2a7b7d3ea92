import { introductionOrder } from '../introduction-order';
import { interleaved, sortedBy } from '../ordering';
import type { QuestionHistory } from '../recall/question-history';
import { isUnseen } from '../recall/trace';
import type { Load } from './plan-day';
import { risk } from './risk';

/** In days. It lets today's answers be ranked too, behind those of earlier days. */
const SAME_DAY = 0.1;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/**
 * One test's questions in the order of the day: its load, with new questions and reviews mixed, and the rest, which
 * stand in for any that a mock exam takes. The order holds all day.
 */
export function planOrder(
  histories: readonly QuestionHistory[],
  { fresh, reviews }: Load,
): { planned: QuestionHistory[]; spare: QuestionHistory[] } {
  const unseen = introductionOrder(histories, ({ question }) => question).filter(({ atDawn }) => isUnseen(atDawn));
  // Among equal risks, steps of the golden ratio spread the topics evenly, with no need for chance.
  const spread = sortedBy(histories, (_, index) => (index * GOLDEN_RATIO) % 1);
  const seen = sortedBy(
    spread.filter(({ atDawn }) => !isUnseen(atDawn)),
    ({ atDawn }) => -risk(atDawn),
  );
  return {
    planned: interleaved([seen.slice(0, reviews), unseen.slice(0, fresh)]),
    spare: [...unseen.slice(fresh), ...seen.slice(reviews)],
  };
}

/** The seen questions from the one most worth another look now. */
export const shakiestFirst = (histories: readonly QuestionHistory[]): QuestionHistory[] =>
  sortedBy(
    histories.filter(({ now }) => !isUnseen(now)),
    ({ now }) => -risk({ ...now, daysSince: now.daysSince + SAME_DAY }),
  );
