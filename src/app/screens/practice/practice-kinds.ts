import type { ParamMap } from '@angular/router';
import { STEP_NAMES, stepName } from '../../common/ui/step-words';
import type { PracticeMode } from '../../models/answer';
import { questionsWithIds, type WordedBank } from '../../models/bank/bank';
import type { Question, QuestionEntry } from '../../models/bank/question';
import { dueCards, isMistake } from '../../models/card-state';
import { questionsToAsk, type StageProgress } from '../../models/course/course';
import type { Histories } from '../../models/history/history';
import type { Step } from '../../models/plan/step';
import type { TodaysPlan } from '../../models/plan/todays-plan';
import { mistakesRound, nextEndless, nextSmart, type SessionState } from '../../models/practice/practice-queue';
import { mostNeededFirst } from '../../models/practice/priority';
import { firstRound, withReturns } from '../../models/practice/round';
import type { Random } from '../../models/random';
import { drillRound } from '../../models/signs/drill';
import type { SignFamily } from '../../models/signs/sign';
import type { SignResults } from '../../models/signs/sign-results';
import { dayNumber } from '../../models/time/day';
import { studyDay } from '../../models/time/study-day';

/** What a session starts from. */
export interface SessionStart {
  readonly params: ParamMap;
  readonly bank: WordedBank;
  /** The whole bank, or the topic or the ids named in the URL. */
  readonly scope: readonly Question[];
  /** The stage named in the URL. */
  readonly stage: StageProgress | undefined;
  /** As it is at the time of asking. Its deck is as large as the bank, so a fixed list asks only once. */
  readonly state: () => SessionState;
  readonly plan: () => TodaysPlan | null;
  readonly histories: Histories;
  readonly signs: { readonly families: readonly SignFamily[]; readonly results: SignResults };
  readonly random: Random;
}

/** `results` tell whether each answer so far was right. */
export interface QuestionSource {
  /** In place of its kind's. */
  readonly heading?: string;
  /** For one that goes in rounds: the questions of them all. */
  readonly inAllRounds?: number;
  next(results: readonly boolean[]): Question | undefined;
  /** Null when there is no total to show. */
  remaining(results: readonly boolean[]): number | null;
}

export interface PracticeKind {
  readonly heading: string;
  readonly mode: PracticeMode;
  /** What to say when there is nothing to ask. Left out where that depends on the rest of the day. */
  readonly nothing?: { readonly heading: string; readonly text: string };
  /** On the summary's button, for a kind that goes in rounds of its own. */
  readonly again?: string;
  open(start: SessionStart): QuestionSource;
}

/** All that a source has to ask. Its first round is no measure of that, as fewer questions can make a longer one. */
export const sizeOf = (source: QuestionSource): number => source.inAllRounds ?? source.remaining([]) ?? 0;

const inOrder = (questions: readonly Question[]): QuestionSource => ({
  next: ({ length }) => questions[length],
  remaining: ({ length }) => questions.length - length,
});

/** For new questions: a miss comes back later in the round. */
const untilRight = (questions: readonly Question[]): QuestionSource => ({
  next: (results) => withReturns(questions, results)[results.length],
  remaining: (results) => withReturns(questions, results).length - results.length,
});

const worded = (entries: readonly QuestionEntry[], bank: WordedBank): Question[] =>
  questionsWithIds(
    bank,
    entries.map(({ id }) => id),
  );

/** The step that the URL names, or else the first that has questions left. */
function stepNamed({ plan, params }: SessionStart): Step | undefined {
  const [kind, test] = [params.get('step'), params.get('test')];
  const isNamed = (step: Step): boolean =>
    (!kind || step.kind === kind) && (!test || step.tests.some((id) => id === test));
  return plan()?.steps.find((step) => step.questions.length > 0 && isNamed(step));
}

const NO_QUESTIONS = { heading: 'No hay preguntas', text: 'Este tema no está en el temario.' };

/** By the last part of the URL. */
export const PRACTICE_KINDS = {
  smart: {
    heading: 'Práctica inteligente',
    mode: 'smart',
    open: ({ state, plan, random }): QuestionSource => {
      // With a date, "Para hoy" is the plan's, and a second total would contradict it.
      const showsTotal = !plan()?.dated;
      return {
        next: () => nextSmart(state(), random),
        remaining: () => (showsTotal ? dueCards(state().deck, state().now).length + state().allowance : null),
      };
    },
  },
  plan: {
    heading: 'Plan de hoy',
    mode: 'smart',
    open: (start): QuestionSource => {
      const step = stepNamed(start);
      const questions = worded(step?.questions ?? [], start.bank);
      const isReview = step && 'answered' in step;
      const source = isReview
        ? { ...inOrder(firstRound(questions)), inAllRounds: questions.length }
        : untilRight(questions);
      return { ...source, heading: step && (step.kind === 'round' ? stepName(step) : STEP_NAMES[step.kind]) };
    },
  },
  stage: {
    heading: 'Etapa',
    mode: 'smart',
    nothing: { ...NO_QUESTIONS, text: 'Esta etapa no está en tu curso.' },
    open: ({ stage, bank }) => untilRight(worded(stage ? questionsToAsk(stage) : [], bank)),
  },
  mistakes: {
    heading: 'Repasar errores',
    mode: 'mistakes',
    nothing: {
      heading: 'Sin errores pendientes',
      text: 'Las preguntas que falles te esperarán aquí hasta que las aciertes.',
    },
    again: 'Otra ronda',
    open: ({ scope, state, random }): QuestionSource => {
      const { deck } = state();
      const inAllRounds = scope.filter(({ id }) => isMistake(deck.get(id))).length;
      return { ...inOrder(mistakesRound(scope, deck, random)), inAllRounds };
    },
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
    open: ({ scope, state, histories }) => inOrder(mostNeededFirst(scope, histories, dayNumber(studyDay(state().now)))),
  },
  chosen: {
    heading: 'Práctica',
    mode: 'topic',
    nothing: { ...NO_QUESTIONS, text: 'Estas preguntas no están en tu temario.' },
    open: ({ scope }) => inOrder(scope),
  },
  signs: {
    heading: 'Señales',
    mode: 'signs',
    nothing: { ...NO_QUESTIONS, text: 'Esas señales no están en el catálogo.' },
    again: 'Otra ronda',
    open: ({ params, signs, bank, random }): QuestionSource => {
      const scope = { sign: params.get('sign'), family: params.get('family') };
      return inOrder(questionsWithIds(bank, drillRound(signs.families, scope, signs.results, random)));
    },
  },
} as const satisfies Record<string, PracticeKind>;

export type PracticeKindName = keyof typeof PRACTICE_KINDS;
