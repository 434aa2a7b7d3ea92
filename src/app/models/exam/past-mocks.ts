import type { TestId } from '../theory-test';
import { dayNumber } from '../time/day';
import { studyDay } from '../time/study-day';
import { type ExamAttempt, wasSat } from './exam';

/** The `dayNumber` of the study day on which it was begun. */
export const dayOfMock = ({ startedAt }: ExamAttempt): number => dayNumber(studyDay(new Date(startedAt)));

export const isSatMockOf = (attempt: ExamAttempt, test: TestId): boolean => attempt.test === test && wasSat(attempt);
