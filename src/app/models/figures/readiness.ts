import { type Deck, isMastered, isMistake, MASTERY_DAYS } from '../card-state';
import type { QuestionEntry } from '../bank/question';

/** How far a learner has got with some questions: the bank, or one topic. */
export interface Standing {
  readonly total: number;
  readonly seen: number;
  /** Those seen, by whether their last answer was right. */
  readonly known: number;
  readonly mistakes: number;
  readonly mastered: number;
  /** Percent of the questions that are mastered. */
  readonly mastery: number;
  /** Percent of the way to mastering them all. It measures long-term memory, and is not a chance of passing. */
  readonly readiness: number;
}

export const percent = (part: number, whole: number): number => (whole ? Math.round((100 * part) / whole) : 0);

export function standing(questions: readonly QuestionEntry[], deck: Deck): Standing {
  const cards = questions.flatMap(({ id }) => deck.get(id) ?? []);
  const mastered = cards.filter(isMastered).length;
  const mistakes = cards.filter(isMistake).length;
  const strength = cards.reduce(
    (sum, card) => sum + (isMistake(card) ? 0 : Math.min(card.intervalDays, MASTERY_DAYS)),
    0,
  );
  return {
    total: questions.length,
    seen: cards.length,
    known: cards.length - mistakes,
    mistakes,
    mastered,
    mastery: percent(mastered, questions.length),
    readiness: percent(strength, MASTERY_DAYS * questions.length),
  };
}
