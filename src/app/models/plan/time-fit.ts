import { isSatMockOf } from '../exam/past-mocks';
import type { Profile } from '../profile/profile';
import { sittingsToCome } from '../sitting';
import type { TestId } from '../theory-test';
import type { PlanStart } from './dated-day';
import { type Outline, suggestedMinutes } from './outline';
import type { PlanInput } from './plan-input';

/** Of the reviews wanted. The rest is the margin that keeps a bad week from bringing up a notice. */
const ENOUGH_REVIEWS = 1 / 2;
const MOCKS_THAT_PROVE = 3;

/** What the learner's minutes achieve. The time is enough if it finishes the course and gives half of the reviews wanted. */
export interface TimeFit {
  readonly minutesPerDay: number;
  /** The tests that it speaks of, and those that it leaves out because they have no date. */
  readonly dated: readonly TestId[];
  readonly undated: readonly TestId[];
  /** The dated tests for which it is not enough, with the questions that would stay unseen, which may be none. */
  readonly short: readonly { readonly test: TestId; readonly unseen: number }[];
  /** More minutes a day that would help, if any are short. */
  readonly offer: number | null;
  /** The minutes then decide nothing, as the day is a warm-up. */
  readonly isExamDay: boolean;
}

export function hasPassedLastMocks({ examAttempts }: Profile, test: TestId): boolean {
  const last = examAttempts.filter((attempt) => isSatMockOf(attempt, test)).slice(-MOCKS_THAT_PROVE);
  return last.length === MOCKS_THAT_PROVE && last.every(({ passed }) => passed);
}

/** `ready` are the tests that the learner would pass today, for which any time is enough. */
export function timeFit(
  input: PlanInput,
  { start, minutesPerDay }: { readonly start: PlanStart; readonly minutesPerDay: number },
  { arrivals }: Outline,
  ready: readonly TestId[] = [],
): TimeFit {
  const short = arrivals
    .filter(({ test, unseen, reviewed }) => !ready.includes(test) && (unseen > 0 || reviewed < ENOUGH_REVIEWS))
    .map(({ test, unseen }) => ({ test, unseen }));
  const suggested = short.length && !isLastStretch(start) ? suggestedMinutes(input, start, ready) : 0;
  const undated = sittingsToCome(input.profile.settings, input.now).flatMap(({ test, date }) => (date ? [] : test.id));
  return {
    minutesPerDay,
    dated: arrivals.map(({ test }) => test),
    undated,
    short,
    offer: suggested > minutesPerDay ? suggested : null,
    isExamDay: start.goals.some(({ daysLeft }) => daysLeft === 0),
  };
}

/** The eve and the day of an exam, when there is no time left to find. */
const isLastStretch = ({ goals }: PlanStart): boolean => goals.some(({ daysLeft }) => daysLeft <= 1);

/** Home speaks of the time only with something to offer, and not once that has been declined. */
export const needsTimeNotice = ({ offer }: TimeFit, { settings }: Profile): boolean =>
  offer !== null && !settings.timeNoticeDeclined;
