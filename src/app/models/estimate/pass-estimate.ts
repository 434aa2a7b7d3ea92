import type { Syllabus } from '../bank/syllabus';
import type { ExamAttempt } from '../exam/exam';
import { percent } from '../figures/readiness';
import type { TheoryTest } from '../theory-test';
import { type Day, dayNumber } from '../time/day';
import { type Disagreement, disagreement } from './disagreement';
import { expectedAccuracy } from './expected-accuracy';
import { type Memory, resultsOf } from './results';
import { latestMocks, MIN_RESULTS } from './level-test';
import { type Prospect, prospectAt } from './pass-chance';
import { type WeakTopic, weakTopics } from './weak-topics';

/** The share of a real paper that our bank does not teach. It is answered as this learner answers at first sight. */
export const UNTAUGHT_SHARE = 0.15;

/** How the real exam would go today. */
export interface Outlook extends Prospect {
  readonly kind: 'known';
  /** The whole percent of the untaught questions that is expected to be right. */
  readonly firstSightAccuracy: number;
  readonly disagreement: Disagreement | null;
}

/** Until there is an estimate, a mock serves as a level test. */
interface TooEarly {
  readonly kind: 'early';
  readonly answersUntilEstimate: number;
  readonly lastMockScore: number | null;
}

export type PassEstimate = { readonly test: TheoryTest; readonly weakTopics: WeakTopic[] } & (TooEarly | Outlook);

export function estimatePass(
  syllabus: Syllabus,
  memory: Memory,
  attempts: readonly ExamAttempt[],
  day: Day,
): PassEstimate {
  const [{ test }, today] = [syllabus, dayNumber(day)];
  const mocks = latestMocks(attempts, test.id);
  const results = resultsOf(syllabus, memory, mocks, today);
  const known = { test, weakTopics: weakTopics(results) };
  if (results.length < MIN_RESULTS) {
    const lastMockScore = mocks.at(-1)?.score ?? null;
    return { ...known, kind: 'early', answersUntilEstimate: MIN_RESULTS - results.length, lastMockScore };
  }
  const { bank, firstSight } = expectedAccuracy(syllabus, memory.histories, results, today);
  const onRealPaper = prospectAt(test, (1 - UNTAUGHT_SHARE) * bank + UNTAUGHT_SHARE * firstSight);
  return {
    ...known,
    ...onRealPaper,
    kind: 'known',
    firstSightAccuracy: percent(firstSight, 1),
    disagreement: disagreement({ test, mocks, results, today, onRealPaper, onBank: prospectAt(test, bank) }),
  };
}
