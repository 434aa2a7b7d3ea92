import type { PracticeMode } from '../../models/answer';
import { questionsWithIds, type WordedBank } from '../../models/bank/bank';
import { dueCards } from '../../models/card-state';
import { type ExamAttempt, missedIds } from '../../models/exam/exam';
import {
  mistakesAmong,
  nextEndless,
  nextSmart,
  type SessionState,
  topicQueue,
  unseenAmong,
} from '../../models/practice/practice-queue';
import type { Question, QuestionEntry } from '../../models/bank/question';
import type { Random } from '../../models/random';
import { historiesOf } from '../../models/recall/question-history';
import type { Recall } from '../../models/recall/recall';
import { studyDay } from '../../models/time/study-day';
import { shakiestFirst } from '../../models/plan/plan-order';
import { nextRound, type TodaysPlan } from '../../models/plan/study-plan';

/** What a session starts from. */
export interface SessionStart {
  readonly bank: WordedBank;
  /** The whole bank, or the topic or the ids named in the URL. */
  readonly scope: readonly Question[];
  readonly attempt?: ExamAttempt;
  /** As it is at the time of asking. Its deck is as large as the bank, so a fixed list asks only once. */
  readonly state: () => SessionState;
  readonly plan: () => TodaysPlan | null;
  readonly recall: Recall;
  readonly random: Random;
}

export interface QuestionSource {
  next(answered: number): Question | undefined;
  /** Null when there is no total to show. */
  remaining(answered: number): number | null;
}

interface PracticeKind {
  readonly heading: string;
  readonly mode: PracticeMode;
  /** What to say when there is nothing to ask. */
  readonly nothing: { readonly heading: string; readonly text: string };
  open(start: SessionStart): QuestionSource;
}

const inOrder = (questions: readonly Question[]): QuestionSource => ({
  next: (answered) => questions[answered],
  remaining: (answered) => questions.length - answered,
});

const roundOf = (entries: readonly QuestionEntry[], bank: WordedBank): QuestionSource =>
  inOrder(
    nextRound(
      questionsWithIds(
        bank,
        entries.map(({ id }) => id),
      ),
    ),
  );

export const UP_TO_DATE = { heading: 'Todo al día', text: 'No te quedan repasos ni preguntas nuevas por hoy.' };
const NO_MISTAKES = {
  heading: 'Sin errores pendientes',
  text: 'Las preguntas que falles te esperarán aquí hasta que las aciertes.',
};
const NO_QUESTIONS = { heading: 'No hay preguntas', text: 'Este tema no está en el temario.' };

/** By the last part of the URL. */
export const PRACTICE_KINDS = {
  smart: {
    heading: 'Práctica inteligente',
    mode: 'smart',
    nothing: UP_TO_DATE,
    open: ({ state, plan, random }): QuestionSource => {
      // With a plan, "Para hoy" is the plan's, and a second total would contradict it.
      const showsTotal = !plan();
      return {
        next: () => nextSmart(state(), random),
        remaining: () => (showsTotal ? dueCards(state().deck, state().now).length + state().allowance : null),
      };
    },
  },
  plan: {
    heading: 'Plan de hoy',
    mode: 'smart',
    nothing: { ...UP_TO_DATE, text: 'El plan no tiene más preguntas para hoy.' },
    open: ({ plan, bank }) => roundOf(plan()?.queue ?? [], bank),
  },
  unseen: {
    heading: 'Preguntas nuevas',
    mode: 'smart',
    nothing: { heading: 'Ya las has visto todas', text: 'No te queda ninguna pregunta nueva.' },
    open: ({ scope, state }) => inOrder(nextRound(unseenAmong(scope, state().deck))),
  },
  shaky: {
    heading: 'Repaso',
    mode: 'smart',
    nothing: { heading: 'Nada que repasar', text: 'Aún no has visto ninguna pregunta.' },
    open: ({ scope, bank, recall, state }): QuestionSource => {
      const shakiest = shakiestFirst(historiesOf(scope, recall, studyDay(state().now))).map(({ question }) => question);
      return roundOf(shakiest, bank);
    },
  },
  mistakes: {
    heading: 'Repasar errores',
    mode: 'mistakes',
    nothing: NO_MISTAKES,
    open: ({ scope, state, random }) => inOrder(mistakesAmong(scope, state().deck, random)),
  },
  redo: {
    heading: 'Fallos del simulacro',
    mode: 'mistakes',
    nothing: NO_MISTAKES,
    open: ({ attempt, bank }) => inOrder(questionsWithIds(bank, attempt ? missedIds(attempt) : [])),
  },
  endless: {
    heading: 'Modo sin fin',
    mode: 'endless',
    nothing: NO_QUESTIONS,
    open: ({ state, random }): QuestionSource => ({ next: () => nextEndless(state(), random), remaining: () => null }),
  },
  topic: {
    heading: 'Práctica del tema',
    mode: 'topic',
    nothing: NO_QUESTIONS,
    open: ({ scope, state, random }) => inOrder(topicQueue(scope, state().deck, state().now, random)),
  },
  chosen: {
    heading: 'Práctica',
    mode: 'topic',
    nothing: { ...NO_QUESTIONS, text: 'Estas preguntas no están en tu temario.' },
    open: ({ scope }) => inOrder(scope),
  },
} as const satisfies Record<string, PracticeKind>;

export type PracticeKindName = keyof typeof PRACTICE_KINDS;
