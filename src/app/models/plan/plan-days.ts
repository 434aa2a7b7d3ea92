import { sum } from '../ordering';
import type { TestId } from '../theory-test';
import { type Day, dayAfter } from '../time/day';
import { secondsOf, type Share } from './day-shares';
import type { Pace } from '../history/pace';
import type { Outline } from './outline';
import type { PlanInput } from './plan-input';
import { minutesIn } from './step';
import type { TodaysPlan } from './todays-plan';
import { studyDay } from '../time/study-day';

/** One of the days after today, as the plan expects it. */
export interface PlanDay {
  readonly day: Day;
  readonly phase: 'course' | 'review' | 'eve' | 'exam';
  readonly minutes: number;
  readonly reviews: number;
  readonly stages: number;
  /** New questions with no reading. */
  readonly inRounds: number;
  readonly mocks: readonly TestId[];
  /** The tests that are sat for real on this day. */
  readonly exams: readonly TestId[];
}

function phaseOf(shares: readonly Share[]): PlanDay['phase'] {
  const daysLeft = Math.min(...shares.map(({ goal }) => goal.daysLeft));
  if (daysLeft <= 1) return daysLeft === 1 ? 'eve' : 'exam';
  return shares.some(({ goal }) => goal.stages.length) ? 'course' : 'review';
}

export const planDays = ({ days }: Outline, today: Day, pace: Pace): PlanDay[] =>
  days.map((shares, index) => ({
    day: dayAfter(today, index + 1),
    phase: phaseOf(shares),
    minutes: minutesIn(sum(shares, (share) => secondsOf(share, pace))),
    reviews: sum(shares, (share) => share.reviews),
    stages: sum(shares, (share) => share.stages),
    inRounds: sum(shares, (share) => share.inRounds),
    mocks: shares.flatMap(({ goal, hasMock }) => (hasMock ? goal.test.id : [])),
    exams: shares.flatMap(({ goal }) => (goal.daysLeft ? [] : goal.test.id)),
  }));

/** One test's reviews, from what is left of today's up to its exam. Null if it is not in the plan. */
export function plannedReviews(
  test: TestId,
  { syllabuses, profile, now }: PlanInput,
  plan: TodaysPlan,
  { days }: Outline,
): { day: Day; reviews: number }[] | null {
  if (!plan.dated?.start.goals.some((goal) => goal.test.id === test)) return null;
  const own = syllabuses.find((syllabus) => syllabus.test.id === test)?.byId;
  const ids = new Set(plan.steps.flatMap(({ questions }) => questions.map(({ id }) => id)));
  const left = [...ids].filter((id) => own?.has(id) && profile.totals.histories[id]).length;
  const later = days.flatMap((shares) => shares.find(({ goal }) => goal.test.id === test)?.reviews ?? []);
  return [left, ...later].map((reviews, index) => ({ day: dayAfter(studyDay(now), index), reviews }));
}
