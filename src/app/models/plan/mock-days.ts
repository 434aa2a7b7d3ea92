import type { ExamAttempt } from '../exam/exam';
import { dayOfMock, isSatMockOf } from '../exam/past-mocks';
import { wasAnsweredOn } from '../history/history';
import type { Profile } from '../profile/profile';
import type { TestId } from '../theory-test';
import { dayNumber } from '../time/day';
import { daysSinceAnswer } from '../time/wrong-clock';

const WEEK = 7;
const GAP_IN_LAST_WEEK = 3;

/** A mock a week; in the last week one every third day, and one on the eve. `daysLeft` is Infinity with no date. */
export function isMockDay(daysSinceMock: number, daysLeft: number): boolean {
  if (daysLeft <= 2) return daysLeft === 1;
  return daysSinceMock >= (daysLeft <= WEEK ? GAP_IN_LAST_WEEK : WEEK);
}

/** The exams, of either test, that were begun on `day`. It looks no further back than it must. */
const examsOn = ({ examAttempts }: Profile, day: number): ExamAttempt[] =>
  examAttempts.slice(examAttempts.findLastIndex((attempt) => dayOfMock(attempt) !== day) + 1);

export const satMockOn = (profile: Profile, test: TestId, day: number): boolean =>
  examsOn(profile, day).some((attempt) => isSatMockOf(attempt, test));

/** Returns a function that tells whether a question was answered on `day`. A mock is a step of its own, and does not count. */
export function practisedOn(profile: Profile, day: number): (questionId: string) => boolean {
  const inMocks = new Set(examsOn(profile, day).flatMap(({ questionIds }) => questionIds));
  // The newest answers tell which of a mock's questions were practised as well.
  for (const { mode, questionId, studyDay: on } of inMocks.size ? profile.answers : []) {
    if (mode !== 'exam' && dayNumber(on) === day) inMocks.delete(questionId);
  }
  return (id) => wasAnsweredOn(profile.totals.histories[id], day) && !inMocks.has(id);
}

/** The days before `day` on which a question was answered. */
export const daysStudied = ({ totals }: Profile, day: number): number =>
  Object.entries(totals.days).filter(([other, { answered }]) => answered && dayNumber(other) < day).length;

/** As `day` began. Until the first mock only the days studied count, so that it does not greet someone who was away. */
export function daysSinceMock(profile: Profile, test: TestId, day: number): number {
  const last = profile.examAttempts.findLast((one) => isSatMockOf(one, test) && dayOfMock(one) !== day);
  return last ? daysSinceAnswer(dayOfMock(last), day) : daysStudied(profile, day) + 1;
}
