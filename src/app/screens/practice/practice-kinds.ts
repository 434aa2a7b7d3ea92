import type { PracticeMode } from '../../models/answer';
import type { WordedBank } from '../../models/bank';
import { dueCards } from '../../models/card-state';
import { type ExamAttempt, missedIds } from '../../models/exam';
import { type Desk, mistakesAmong, nextEndless, nextSmart, topicQueue, unseenAmong } from '../../models/practice-queue';
import type { Question, QuestionEntry } from '../../models/question';
import type { Random } from '../../models/random';
import { historiesOf } from '../../models/recall/question-history';
import type { Recall } from '../../models/recall/recall';
import { studyDay } from '../../models/study-day';
import { shakiestFirst } from '../../models/plan/plan-order';
import { nextRound, type TodaysPlan } from '../../models/plan/study-plan';

/** What a session starts from. */
export interface Opening extends Desk {
  /** The whole bank, or the topic named in the URL. */
  readonly scope: readonly Question[];
  readonly attempt?: ExamAttempt;
  readonly plan: () => TodaysPlan | null;
  readonly recall: Recall;
  readonly random: Random;
}

export interface QuestionSource {
  next(desk: Desk): Question | undefined;
  /** Null when there is no end. */
  remaining(desk: Desk): number | null;
}

interface PracticeKind {
  readonly heading: string;
  readonly mode: PracticeMode;
  /** What to say when there is nothing to ask. */
  readonly nothing: { readonly heading: string; readonly text: string };
  open(opening: Opening): QuestionSource;
}

const inOrder = (questions: readonly Question[]): QuestionSource => ({
  next: ({ asked }) => questions[asked.length],
  remaining: ({ asked }) => questions.length - asked.length,
});

const worded = (entries: readonly QuestionEntry[], bank: WordedBank): Question[] =>
  entries.flatMap(({ id }) => bank.byId.get(id) ?? []);

const UP_TO_DATE = { heading: 'Todo al día', text: 'No te quedan repasos ni preguntas nuevas por hoy.' };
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
    open: ({ random }): QuestionSource => ({
      next: (desk) => nextSmart(desk, random),
      remaining: ({ deck, now, allowance }) => dueCards(deck, now).length + allowance,
    }),
  },
  plan: {
    heading: 'Plan de hoy',
    mode: 'smart',
    nothing: { ...UP_TO_DATE, text: 'El plan no tiene más preguntas para hoy.' },
    open: ({ plan, bank }) => inOrder(nextRound(worded(plan()?.queue ?? [], bank))),
  },
  unseen: {
    heading: 'Preguntas nuevas',
    mode: 'smart',
    nothing: { heading: 'Ya las has visto todas', text: 'No te queda ninguna pregunta nueva.' },
    open: ({ scope, deck }) => inOrder(nextRound(unseenAmong(scope, deck))),
  },
  shaky: {
    heading: 'Repaso',
    mode: 'smart',
    nothing: { heading: 'Nada que repasar', text: 'Aún no has visto ninguna pregunta.' },
    open: ({ scope, bank, recall, now }): QuestionSource => {
      const shakiest = shakiestFirst(historiesOf(scope, recall, studyDay(now))).map(({ question }) => question);
      return inOrder(nextRound(worded(shakiest, bank)));
    },
  },
  mistakes: {
    heading: 'Repasar errores',
    mode: 'mistakes',
    nothing: NO_MISTAKES,
    open: ({ scope, deck, random }) => inOrder(mistakesAmong(scope, deck, random)),
  },
  redo: {
    heading: 'Fallos del simulacro',
    mode: 'mistakes',
    nothing: NO_MISTAKES,
    open: ({ attempt, bank }) => inOrder((attempt ? missedIds(attempt) : []).flatMap((id) => bank.byId.get(id) ?? [])),
  },
  endless: {
    heading: 'Modo sin fin',
    mode: 'endless',
    nothing: NO_QUESTIONS,
    open: ({ random }): QuestionSource => ({ next: (desk) => nextEndless(desk, random), remaining: () => null }),
  },
  topic: {
    heading: 'Práctica del tema',
    mode: 'topic',
    nothing: NO_QUESTIONS,
    open: ({ scope, deck, now, random }) => inOrder(topicQueue(scope, deck, now, random)),
  },
} as const satisfies Record<string, PracticeKind>;

export type PracticeKindName = keyof typeof PRACTICE_KINDS;
