import { bankWithout, type WordedBank } from '../bank/bank';
import { type ExamAttempt, isRunning } from '../exam/exam';
import { introductionOrder } from './introduction-order';
import { type CardState, type Deck, dueCards, isMistake } from '../card-state';
import type { Question } from '../bank/question';
import { sortedBy } from '../ordering';
import { firstRound } from './round';
import { pickOne, type Random, shuffled } from '../random';

/** A missed question returns after this many others. */
const RETRY_GAP = 10;
/** Endless practice repeats none of this many latest questions. */
const ENDLESS_GAP = 100;

/** What a session knows when it picks its next question. */
export interface SessionState {
  readonly bank: WordedBank;
  readonly deck: Deck;
  readonly now: Date;
  /** New questions that Smart practice may still ask today. */
  readonly allowance: number;
  /** Ids of the questions answered in this session, in order. */
  readonly asked: readonly string[];
}

/** The ids of a running exam's questions. Practice and search leave them out, as they would give its answers away. */
export const heldBackIds = (attempts: readonly ExamAttempt[]): readonly string[] =>
  attempts.find(isRunning)?.questionIds ?? [];

export const bankToPractise = (bank: WordedBank, attempts: readonly ExamAttempt[]): WordedBank =>
  bankWithout(bank, heldBackIds(attempts));

function longestOverdue(cards: readonly CardState[]): CardState[] {
  const times = cards.map(({ dueAt }) => Date.parse(dueAt));
  const earliest = Math.min(...times);
  return cards.filter((_, index) => times[index] === earliest);
}

/** Due cards, longest overdue first, and then new ones. A miss waits its turn, unless nothing else is left. */
export function nextSmart(state: SessionState, random: Random): Question | undefined {
  const { asked } = state;
  const turn = ({ questionId }: CardState): number => asked.lastIndexOf(questionId);
  const due = dueCards(state.deck, state.now);
  const [missed] = due.filter((card) => turn(card) >= 0).sort((a, b) => turn(a) - turn(b));
  const question = (card: CardState | undefined): Question | undefined => card && state.bank.byId.get(card.questionId);

  if (missed && asked.length - turn(missed) > RETRY_GAP) return question(missed);
  return (
    question(pickOne(longestOverdue(due.filter((card) => turn(card) < 0)), random)) ??
    (state.allowance > 0 ? introductionOrder(state.bank.questions).find(({ id }) => !state.deck.has(id)) : undefined) ??
    question(missed)
  );
}

export function nextEndless({ bank, asked }: SessionState, random: Random): Question | undefined {
  const gap = Math.min(ENDLESS_GAP, bank.questions.length - 1);
  const recent = new Set(asked.slice(Math.max(0, asked.length - gap)));
  return pickOne(
    bank.questions.filter(({ id }) => !recent.has(id)),
    random,
  );
}

/** A round of those of `questions` whose last answer was wrong: the ones that have waited longest, shuffled. */
export function mistakesRound(questions: readonly Question[], deck: Deck, random: Random): Question[] {
  const mistakes = questions.filter(({ id }) => isMistake(deck.get(id)));
  return shuffled(firstRound(sortedBy(mistakes, ({ id }) => Date.parse(deck.get(id)?.lastAnsweredAt ?? ''))), random);
}
