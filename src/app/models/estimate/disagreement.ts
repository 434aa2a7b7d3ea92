import type { ExamAttempt } from '../exam/exam';
import { dayOfMock } from '../exam/past-mocks';
import { sum } from '../ordering';
import type { TheoryTest } from '../theory-test';
import { daysSinceAnswer } from '../time/wrong-clock';
import type { Prospect } from './pass-chance';
import type { Result } from './results';

const LAST_MOCKS = 3;
/** Their mean differs from the expected mark when they are this share of a paper apart. */
const APART = 0.1;
/** A mock no longer speaks for today after this many days, or after this many results on later days. */
const OUTDATED = { days: 5, results: 50 } as const;

/** Why the verdict is not what the last mocks suggest. */
export type Disagreement =
  // The mocks went better.
  | 'real-paper-has-new-questions'
  | 'time-has-passed'
  | 'other-answers-are-worse'
  | 'passes-are-narrow'
  // They went worse.
  | 'studied-since'
  | 'other-answers-are-better';

interface Comparison {
  readonly test: TheoryTest;
  /** Both oldest first. */
  readonly mocks: readonly ExamAttempt[];
  readonly results: readonly Result[];
  readonly today: number;
  readonly onRealPaper: Prospect;
  /** On a paper from the bank alone, as a mock is. */
  readonly onBank: Prospect;
}

/** Null while the verdict and the last mocks tell the same story. */
export function disagreement({ test, mocks, results, today, onRealPaper, onBank }: Comparison): Disagreement | null {
  const [last, latest] = [mocks.slice(-LAST_MOCKS), mocks.at(-1)];
  if (!latest) return null;
  const mean = sum(last, ({ score }) => score) / last.length;
  const lead = (mean - onRealPaper.score) / test.questions;
  const isReady = onRealPaper.verdict === 'ready';
  const day = dayOfMock(latest);

  if (isReady ? !latest.passed || mean < test.passMark : lead <= -APART) {
    const since = results.filter((result) => result.day > day).length;
    return since >= OUTDATED.results ? 'studied-since' : 'other-answers-are-better';
  }
  if (isReady || !(lead >= APART || last.every(({ passed }) => passed))) return null;
  if (onBank.verdict === 'ready') return 'real-paper-has-new-questions';
  if (onRealPaper.score >= test.passMark && lead < APART / 2) return 'passes-are-narrow';
  return daysSinceAnswer(day, today) >= OUTDATED.days ? 'time-has-passed' : 'other-answers-are-worse';
}
