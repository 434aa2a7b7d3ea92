import type { Syllabus } from '../bank/syllabus';
import { type ExamAttempt, isRunning } from '../exam/exam';
import { isSatMockOf } from '../exam/past-mocks';
import type { Histories } from '../history/history';
import { sum } from '../ordering';
import type { TestId } from '../theory-test';

/** An estimate needs this many results. A question gives one a day. */
export const MIN_RESULTS = 100;
/** Of both tests together. Start-up always has these, so the estimate holds still when the older ones load. */
const MOCKS_READ = 24;

/** The mocks that a test's estimate reads, oldest first. */
export const latestMocks = (attempts: readonly ExamAttempt[], test: TestId): ExamAttempt[] =>
  attempts
    .filter((attempt) => !isRunning(attempt))
    .slice(-MOCKS_READ)
    .filter((attempt) => isSatMockOf(attempt, test));

/** Whether there is neither an estimate nor a mock's mark to show, so that a first mock would tell the most. */
export const needsLevelTest = (
  { test, questions }: Syllabus,
  histories: Histories,
  attempts: readonly ExamAttempt[],
): boolean =>
  !latestMocks(attempts, test.id).length && sum(questions, ({ id }) => histories[id]?.days.length ?? 0) < MIN_RESULTS;
