import * as v from 'valibot';
import { type Answer, Id, isBlank, isDrill } from './answer';
import type { Bank } from './bank/bank';
import { Count, dayAfter, Instant } from './time/day';
import { startOfStudyDay, studyDay } from './time/study-day';
import { daysAhead, isMisdated } from './time/wrong-clock';

const EASE = { min: 1.3, max: 2.5, gain: 0.05, loss: 0.2 } as const;
/** Uncapped, daily practice of one question would overflow the date. */
const LONGEST_INTERVAL = 365;
export const MASTERY_DAYS = 21;

export const CardState = v.object({
  questionId: Id,
  ease: v.pipe(v.number(), v.minValue(1), v.maxValue(3)),
  intervalDays: Count,
  dueAt: Instant,
  reps: Count,
  lapses: Count,
  lastResult: v.picklist(['correct', 'wrong']),
  lastAnsweredAt: Instant,
  /** The question's `key` when it was last answered. */
  key: v.optional(Count),
});
export type CardState = Readonly<v.InferOutput<typeof CardState>>;

export const CardStates = v.pipe(
  v.record(Id, CardState),
  v.check((cards) => Object.entries(cards).every(([id, card]) => card.questionId === id)),
);
export type CardStates = Readonly<Record<string, CardState>>;

/** What was learnt of a question whose right answer has changed no longer counts: it is due, from the start. */
function forKey(card: CardState, key: number | undefined): CardState {
  if (card.key === undefined || key === undefined || card.key === key) return card;
  return { ...card, key, reps: 0, intervalDays: 0, dueAt: new Date(0).toISOString() };
}

function nextInterval(reps: number, previous: number, ease: number): number {
  if (reps <= 2) return reps === 1 ? 1 : 3;
  // An unversioned card may have kept its `reps` through a miss, and would stay at 0 for ever.
  return Math.min(LONGEST_INTERVAL, Math.max(1, Math.round(previous * ease)));
}

const dueAfter = ({ studyDay: day }: Answer, intervalDays: number): string =>
  startOfStudyDay(dayAfter(day, intervalDays)).toISOString();

/** Simplified SM-2. */
export function schedule(stored: CardState | undefined, answer: Answer): CardState {
  const card = stored && forKey(stored, answer.key);
  const { questionId, correct, answeredAt } = answer;
  // Answering again what was just answered right proves nothing; five taps in a sitting would master a question.
  if (correct && card?.lastResult === 'correct' && card.reps > 0) {
    if (studyDay(new Date(card.lastAnsweredAt)) === answer.studyDay) {
      // West of where it was scheduled, a card falls due before its day is over.
      const isLeftDue = Date.parse(card.dueAt) < Date.parse(dueAfter(answer, 1));
      return { ...card, lastAnsweredAt: answeredAt, ...(isLeftDue && { dueAt: dueAfter(answer, 1) }) };
    }
  }

  const { ease = EASE.max, reps = 0, lapses = 0, intervalDays: previous = 0 } = card ?? {};
  const intervalDays = correct ? nextInterval(reps + 1, previous, ease) : 0;
  const nextEase = correct ? Math.min(EASE.max, ease + EASE.gain) : Math.max(EASE.min, ease - EASE.loss);
  return {
    questionId,
    ease: Math.round(nextEase * 100) / 100,
    intervalDays,
    dueAt: dueAfter(answer, intervalDays),
    reps: correct ? reps + 1 : 0,
    lapses: correct ? lapses : lapses + 1,
    lastResult: correct ? 'correct' : 'wrong',
    lastAnsweredAt: answeredAt,
    ...(answer.key !== undefined && { key: answer.key }),
  };
}

/** A blank leaves its card alone: a phone call during an exam must not undo a month's work. */
export function scheduleAll(cards: CardStates, answers: readonly Answer[]): CardStates {
  const next = { ...cards };
  for (const answer of answers) {
    if (!isBlank(answer) && !isDrill(answer)) next[answer.questionId] = schedule(next[answer.questionId], answer);
  }
  return next;
}

/** The cards of today's bank, by question id. Every figure counts these, never the stored ones. */
export type Deck = ReadonlyMap<string, CardState>;

export function deckOf(cards: CardStates, bank: Bank): Deck {
  const deck = new Map<string, CardState>();
  for (const question of bank.questions) {
    const card = cards[question.id];
    if (card) deck.set(question.id, forKey(card, question.key));
  }
  return deck;
}

/** One that was answered with the clock set ahead is due as soon as the clock is put right. */
export const isDue = (card: CardState, now: Date): boolean =>
  Date.parse(card.dueAt) <= now.getTime() || isMisdated(daysAhead(Date.parse(card.lastAnsweredAt), now));

export const dueCards = (deck: Deck, now: Date): CardState[] => [...deck.values()].filter((card) => isDue(card, now));

export const isMistake = (card: CardState | undefined): boolean => card?.lastResult === 'wrong';

export const isMastered = (card: CardState | undefined): boolean =>
  card?.lastResult === 'correct' && card.intervalDays >= MASTERY_DAYS;
