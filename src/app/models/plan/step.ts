import type { QuestionEntry } from '../bank/question';
import { secondsLeftIn, type StageProgress } from '../course/course';
import type { Stage } from '../course/stage';
import type { Histories } from '../history/history';
import type { Pace } from '../history/pace';
import { groupedBy, sum } from '../ordering';
import type { TestId, TheoryTest } from '../theory-test';

/** One named part of a day. A `round` has new questions with no reading, and a `warm-up` is exam morning's review. */
export type Step = {
  /** Only a review can belong to both. */
  readonly tests: readonly TestId[];
  readonly isDone: boolean;
  /** What it has left to ask, in order. A mock draws its own. */
  readonly questions: readonly QuestionEntry[];
  readonly secondsLeft: number;
} & (
  | { readonly kind: 'review' | 'warm-up'; readonly answered: number }
  | { readonly kind: 'stage'; readonly stage: Stage; readonly isBegun: boolean }
  | { readonly kind: 'round'; readonly isFrequent: boolean }
  | { readonly kind: 'mock' }
);

/** "Para hoy", in the spec's terms. A mock's questions are not among them. */
export interface Work {
  readonly reviews: number;
  readonly fresh: number;
}

export const minutesIn = (seconds: number): number => seconds && Math.max(1, Math.round(seconds / 60));

/** Each step is rounded by itself, so that a list of them adds up to its total. */
export const minutesLeftIn = (steps: readonly Step[]): number => sum(steps, (step) => minutesIn(step.secondsLeft));

/** Its questions take as long as new ones. Most learners hand in well before the deadline. */
export const mockSeconds = (test: TheoryTest, pace: Pace): number => test.questions * pace.newSeconds;

export function mockStep(test: TheoryTest, isDone: boolean, pace: Pace): Step {
  return { kind: 'mock', tests: [test.id], isDone, questions: [], secondsLeft: isDone ? 0 : mockSeconds(test, pace) };
}

export function stageStep(progress: StageProgress, pace: Pace): Step {
  const { stage, unseen, status } = progress;
  const isDone = status === 'done';
  const secondsLeft = secondsLeftIn(progress, pace);
  return {
    kind: 'stage',
    stage,
    isBegun: status === 'begun',
    tests: [stage.test],
    isDone,
    questions: isDone ? [] : unseen,
    secondsLeft,
  };
}

/** One test's part of the day's review. */
export interface ReviewPart {
  readonly test: TestId;
  readonly questions: readonly QuestionEntry[];
  readonly answered: number;
}

/** None if there neither is nor was anything to review. */
export function reviewSteps(
  kind: 'review' | 'warm-up',
  parts: readonly ReviewPart[],
  { pace, histories }: { pace: Pace; histories: Histories },
): Step[] {
  const questions = parts.flatMap((part) => part.questions);
  const isDone = !questions.length;
  const tests = parts.flatMap((part) => ((isDone ? part.answered : part.questions.length) ? part.test : []));
  const secondsLeft = sum(questions, ({ id }) => (histories[id] ? pace.reviewSeconds : pace.newSeconds));
  const answered = sum(parts, (part) => part.answered);
  return tests.length ? [{ kind, tests, isDone, questions, secondsLeft, answered }] : [];
}

/** Misses come before anything new. A mock is never last, where a learner who stops early would lose it. */
export const inDayOrder = (review: readonly Step[], mocks: readonly Step[], fresh: readonly Step[]): Step[] =>
  fresh.length ? [...review, ...mocks, ...fresh] : [...mocks, ...review];

/** At most three: the review, the mocks, and all that is new. */
export const stepsInRows = (steps: readonly Step[]): Step[][] => [
  ...groupedBy(steps, ({ kind }) => (kind === 'round' ? 'stage' : kind)).values(),
];
