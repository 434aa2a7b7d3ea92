import type { QuestionEntry } from '../bank/question';
import { daysSince, type Histories, type History, historyOf, isMissed, runOf } from '../history/history';
import { sortedBy } from '../ordering';

/** How many times longer a memory lasts for each day in a row answered right. */
const GROWTH = 2.5;
/** Ranks that no fading reaches. */
const FIRST = { missed: -3e6, unseenFrequent: -2e6, unseen: -1e6 } as const;
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

function rank({ frequent }: QuestionEntry, history: History | undefined, today: number): number {
  if (!history) return frequent ? FIRST.unseenFrequent : FIRST.unseen;
  const days = daysSince(history, today);
  if (isMissed(history)) return FIRST.missed + days;
  return (-Math.sqrt(Math.max(1, history.missedOn.length)) * days) / GROWTH ** runOf(history);
}

/**
 * The one order in which any list of questions is worth practising: the missed, latest first; the unseen, frequent
 * ones first; and then the most faded. Among equals, steps of the golden ratio mix the topics, with no need for chance.
 */
export function mostNeededFirst<Q extends QuestionEntry>(
  questions: readonly Q[],
  histories: Histories,
  today: number,
  asOf: (history: History | undefined) => History | undefined = (history): History | undefined => history,
): Q[] {
  return sortedBy(questions, (question, index) => {
    return rank(question, asOf(historyOf(histories, question)), today) + ((index * GOLDEN_RATIO) % 1) / 1e6;
  });
}
