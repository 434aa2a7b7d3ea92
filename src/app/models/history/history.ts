import * as v from 'valibot';
import { type Answer, isBlank } from '../answer';
import type { QuestionEntry } from '../bank/question';
import { type CardStates, isMistake } from '../card-state';
import { dayNumber } from '../time/day';
import { studyDay } from '../time/study-day';
import { daysSinceAnswer } from '../time/wrong-clock';

// The app remembers a question in two ways, and each decides its own things.
//
// Its card (`card-state.ts`) holds the last answer. Cards serve the spec's figures, Mistakes and Smart practice.
// Its history, here, holds one result for each study day. Histories choose everything else: the course, the order
// of a review and the estimate. So a miss that was put right on the same day leaves Mistakes, and is still a miss
// in its history, which brings it back on the next study day.

/** A history drops its older days, so that its size does not grow with the log. */
export const DAYS_KEPT = 12;

export interface History {
  /** The study days on which the question was answered, as `dayNumber`s, with the latest last. Never empty. */
  readonly days: readonly number[];
  /** Those of `days` on which any answer to it was wrong. A right repeat proves nothing; a wrong one shows luck. */
  readonly missedOn: readonly number[];
  /** Whether its very first answer was wrong, which `days` may no longer reach. */
  readonly missedAtFirst: boolean;
  /** Whether its very first answer followed a reading of its section. */
  readonly afterReading: boolean;
  /** The question's `key` at its last answer, if the log has it. */
  readonly key: number | null;
}

/** By question id, in order of first sight. */
export type Histories = Readonly<Record<string, History>>;

/** Start-up reads over a thousand, and the checksum of the totals already vouches for each. */
export const Histories = v.custom<Histories>((histories) => typeof histories === 'object' && histories !== null);

export const lastDayOf = ({ days }: History): number => days.at(-1) ?? 0;

export const wasAnsweredOn = (history: History | undefined, day: number): boolean => history?.days.at(-1) === day;

/** Whether it was missed on the last day that it was answered. */
export const isMissed = (history: History): boolean => history.missedOn.at(-1) === lastDayOf(history);

/** The study days in a row on which it was answered right, up to the latest. */
export const runOf = ({ days, missedOn }: History): number =>
  days.length - 1 - days.lastIndexOf(missedOn.at(-1) ?? NaN);

export const daysSince = (history: History, today: number): number => daysSinceAnswer(lastDayOf(history), today);

/** Whoever learnt an answer that has since been corrected stands where a miss would leave them. */
function forKey(history: History, key: number | null): History {
  if (history.key === key || history.key === null || key === null) return history;
  return { ...history, days: [lastDayOf(history)], missedOn: [lastDayOf(history)], afterReading: true, key };
}

/** A question's history under today's key, or undefined while it is unseen. */
export function historyOf(histories: Histories, { id, key }: QuestionEntry): History | undefined {
  const history = histories[id];
  return history && forKey(history, key);
}

/** As it stood before its last day, or undefined if that was its first. */
function withoutLastDay(history: History): History | undefined {
  if (history.days.length < 2) return undefined;
  const missedOn = isMissed(history) ? history.missedOn.slice(0, -1) : history.missedOn;
  return { ...history, days: history.days.slice(0, -1), missedOn };
}

/** As it stood before `day`, or undefined if it has no earlier one. */
export function asBefore(history: History, day: number): History | undefined {
  const days = history.days.filter((other) => other < day);
  return days.length ? { ...history, days, missedOn: history.missedOn.filter((other) => other < day) } : undefined;
}

/** As it stood when `today` began. */
export const atDawn = (history: History | undefined, today: number): History | undefined =>
  history && lastDayOf(history) === today ? withoutLastDay(history) : history;

function withAnswer(earlier: History | undefined, answer: Answer): History {
  const [day, key] = [dayNumber(answer.studyDay), answer.key ?? null];
  const history = earlier
    ? forKey(earlier, key)
    : { days: [], missedOn: [], missedAtFirst: !answer.correct, afterReading: !!answer.afterReading, key };
  // A clock that was set back can bring a day round again. Only its latest turn is kept.
  const isRepeat = history.days.at(-1) === day;
  const days = [...history.days.filter((other) => other !== day), day].slice(-DAYS_KEPT);
  const isMiss = !answer.correct || (isRepeat && isMissed(history));
  const missedOn = days.filter((other) => (other === day ? isMiss : history.missedOn.includes(other)));
  return { ...history, days, missedOn, key };
}

/** Blanks stay out. `watch` is told of each answer, with the history that its question had until then. */
export function addToHistories(
  histories: Histories,
  answers: readonly Answer[],
  watch?: (answer: Answer, earlier: History | undefined) => void,
): Histories {
  const next = { ...histories };
  for (const answer of answers) {
    if (isBlank(answer)) continue;
    watch?.(answer, next[answer.questionId]);
    next[answer.questionId] = withAnswer(next[answer.questionId], answer);
  }
  return next;
}

/** A card whose answers the log has lost still shows that its question was seen, and how it last went. */
export function withUnloggedCards(histories: Histories, cards: CardStates): Histories {
  const unlogged = Object.values(cards).filter(({ questionId }) => !histories[questionId]);
  const fromCards = unlogged.map((card): [string, History] => {
    const days = [dayNumber(studyDay(new Date(card.lastAnsweredAt)))];
    return [
      card.questionId,
      {
        days,
        missedOn: isMistake(card) ? days : [],
        missedAtFirst: isMistake(card),
        afterReading: true,
        key: card.key ?? null,
      },
    ];
  });
  return { ...Object.fromEntries(fromCards), ...histories };
}
