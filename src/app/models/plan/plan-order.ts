import { introductionOrder } from '../practice/introduction-order';
import { interleaved, sortedBy } from '../ordering';
import type { QuestionHistory } from '../recall/question-history';
import { isUnseen } from '../recall/trace';
import type { Load } from './plan-day';
import { risk } from './risk';

/** In days. It lets today's answers be ranked too, behind those of earlier days. */
const SAME_DAY = 0.1;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** Those seen before today. Among equal risks, steps of the golden ratio spread the topics, with no need for chance. */
const riskiestFirst = (histories: readonly QuestionHistory[]): QuestionHistory[] =>
  histories
    .map((history, index) => ({ history, risk: risk(history.atDawn), spread: (index * GOLDEN_RATIO) % 1 }))
    .filter(({ history }) => !isUnseen(history.atDawn))
    .sort((a, b) => b.risk - a.risk || a.spread - b.spread)
    .map(({ history }) => history);

/**
 * One test's questions in the order of the day: its load, with new questions and reviews mixed, and the rest, which
 * stand in for any that a mock exam takes. The order holds all day.
 */
export function planOrder(
  histories: readonly QuestionHistory[],
  { fresh, reviews }: Load,
): { planned: QuestionHistory[]; spare: QuestionHistory[] } {
  const seen = riskiestFirst(histories);
  const unseen =
    seen.length < histories.length
      ? introductionOrder(histories, ({ question }) => question).filter(({ atDawn }) => isUnseen(atDawn))
      : [];
  return {
    planned: interleaved([seen.slice(0, reviews), unseen.slice(0, fresh)]),
    spare: unseen.slice(fresh).concat(seen.slice(reviews)),
  };
}

/** The seen questions from the one most worth another look now. */
export const shakiestFirst = (histories: readonly QuestionHistory[]): QuestionHistory[] =>
  sortedBy(
    histories.filter(({ now }) => !isUnseen(now)),
    ({ now }) => -risk({ ...now, daysSince: now.daysSince + SAME_DAY }),
  );
