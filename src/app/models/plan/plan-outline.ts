import { type Day, dayAfter } from '../time/day';
import type { TestId } from '../theory-test';
import { courseFrom, type Fit, fitOf, minutesNeeded } from './plan-course';
import { answersIn, type Load, minutesFor, sum } from './plan-day';
import type { TodaysPlan, Work } from './study-plan';

export interface PlanDay extends Work {
  readonly day: Day;
  readonly phase: 'cover' | 'review' | 'eve' | 'exam';
  readonly minutes: number;
  readonly mockExams: readonly TestId[];
  /** The tests that are sat for real on this day. */
  readonly exams: readonly TestId[];
}

export interface PlanOutline {
  readonly fit: Fit;
  readonly unseenAtExam: number;
  /** The minutes a day that would do, or null if none would. */
  readonly minutesNeeded: number | null;
  /** From what is left of today to the day of the last exam. */
  readonly days: PlanDay[];
}

export function workIn(loads: readonly Load[]): Work {
  const fresh = sum(loads, (load) => load.fresh);
  return { fresh, reviews: sum(loads, answersIn) - fresh };
}

const testsOf = (loads: readonly Load[]): TestId[] => loads.map(({ goal }) => goal.test.id);

function phaseOf(loads: readonly Load[]): PlanDay['phase'] {
  const daysLeft = Math.min(...loads.map(({ goal }) => goal.daysLeft));
  if (daysLeft <= 1) return daysLeft === 1 ? 'eve' : 'exam';
  return loads.some(({ goal }) => goal.unseen > 0) ? 'cover' : 'review';
}

/** The days ahead, for a learner who does each day's plan. `ready` are the tests that they would pass today. */
export function planOutline(plan: TodaysPlan, ready: readonly TestId[] = []): PlanOutline {
  const { start, fresh, reviews, mockExams, minutesLeft } = plan;
  const course = courseFrom({ ...start, minutes: plan.minutesPerDay }, ready);
  const days = course.days.map((loads, index): PlanDay => ({
    day: dayAfter(start.today, index),
    phase: phaseOf(loads),
    exams: testsOf(loads.filter(({ goal }) => goal.daysLeft === 0)),
    ...(index === 0
      ? { fresh, reviews, mockExams, minutes: minutesLeft }
      : {
          ...workIn(loads),
          mockExams: testsOf(loads.filter(({ mockExam }) => mockExam)),
          minutes: minutesFor(sum(loads, answersIn), start.secondsPerAnswer),
        }),
  }));
  return { fit: fitOf(course), unseenAtExam: course.unseenAtExam, minutesNeeded: minutesNeeded(start, ready), days };
}
