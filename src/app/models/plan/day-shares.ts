import { newQuestionSeconds, stageSeconds } from '../course/stage';
import type { Pace } from '../history/pace';
import { sum } from '../ordering';
import { ROUND } from '../practice/round';
import type { Goal } from './goal';
import { isMockDay } from './mock-days';
import { mockSeconds } from './step';

/** The share of the minutes on a learner's first days, unless time is short. */
const LIGHT_DAYS = [1 / 3, 2 / 3];

/** All that decides a day with a date. */
export interface DayStart<G extends Goal = Goal> {
  /** The nearest first. */
  readonly goals: readonly G[];
  readonly minutes: number;
  readonly pace: Pace;
  readonly daysStudied: number;
}

/** What one test gets of a day. It has stages or, when it is rushed, new questions in rounds. */
export interface Amounts {
  readonly reviews: number;
  readonly hasMock: boolean;
  readonly stages: number;
  readonly inRounds: number;
}

export type Share<G extends Goal = Goal> = Amounts & { readonly goal: G };

const NOTHING: Amounts = { reviews: 0, hasMock: false, stages: 0, inRounds: 0 };

/** The plan aims to review each question twice, and once more for each month that it has to last. */
export const reviewsWanted = ({ size, daysLeft }: Goal): number => size * (2 + daysLeft / 30);

export const unseenOf = ({ stages }: Goal): number => Math.round(sum(stages, ({ own }) => own));

/** The stages left, and the next day's review of what is missed in them. */
const courseSeconds = ({ stages }: Goal, pace: Pace): number =>
  sum(
    stages,
    ({ words, own }) => stageSeconds({ words, unseen: own }, pace) + own * pace.missShare * pace.reviewSeconds,
  );

/**
 * Each test's claim on the days up to the nearest exam: its work left, less the time that it will have to itself after
 * that. It is rushed if its course does not fit before its eve.
 */
function claimsOf<G extends Goal>({
  goals,
  minutes,
  pace,
}: DayStart<G>): { goal: G; claim: number; isRushed: boolean }[] {
  const together = goals[0]?.daysLeft ?? 0;
  const needs = goals.map((goal) => {
    const course = courseSeconds(goal, pace);
    const alone = 60 * minutes * Math.max(0, goal.daysLeft - together - 1);
    return { goal, course, alone, claim: Math.max(0, course + reviewsWanted(goal) * pace.reviewSeconds - alone) };
  });
  const claimed = sum(needs, ({ claim }) => claim) || 1;
  return needs.map(({ goal, course, alone, claim }) => {
    const time = (60 * minutes * (together - 1) * claim) / claimed + alone;
    return { goal, claim, isRushed: course > time && unseenOf(goal) > 0 };
  });
}

/** Every miss of yesterday. Older ones, as after skipped days, fill at most half of a day that has something new. */
function reviewsOwed({ goals, pace }: DayStart, seconds: number): number[] {
  const fitting = Math.floor(seconds / pace.reviewSeconds);
  const yesterdays = sum(goals, (goal) => goal.missedYesterday);
  const most = goals.some(({ stages }) => stages.length) ? Math.floor(fitting / 2) : fitting;
  const older = sum(goals, (goal) => goal.owed) - yesterdays;
  const ofYesterday = Math.min(1, fitting / (yesterdays || 1));
  const ofOlder = Math.min(1, Math.max(0, most - yesterdays) / (older || 1));
  return goals.map(({ owed, missedYesterday }) =>
    Math.floor(missedYesterday * ofYesterday + (owed - missedYesterday) * ofOlder + 1e-9),
  );
}

/** Whole stages or rounds, each taken if half of it fits. `least` of them are taken even if not. */
function newWork(
  goal: Goal,
  isRushed: boolean,
  seconds: number,
  pace: Pace,
  least: number,
): Pick<Amounts, 'stages' | 'inRounds'> {
  const rounds = Math.max(least, Math.round(seconds / (ROUND * newQuestionSeconds(pace))));
  if (isRushed) return { stages: 0, inRounds: Math.min(unseenOf(goal), ROUND * rounds) };
  let stages = 0;
  for (const stage of goal.stages) {
    const cost = stageSeconds(stage, pace);
    if (stages >= least && seconds < cost / 2) break;
    seconds -= cost;
    stages++;
  }
  return { stages, inRounds: 0 };
}

export const secondsOf = ({ goal, reviews, hasMock, stages, inRounds }: Share, pace: Pace): number =>
  reviews * pace.reviewSeconds +
  (hasMock ? mockSeconds(goal.test, pace) : 0) +
  sum(goal.stages.slice(0, stages), (stage) => stageSeconds(stage, pace)) +
  inRounds * newQuestionSeconds(pace);

/** One paper's worth of what has been seen, for that day's test alone. */
const warmUp = <G extends Goal>(goal: G): Share<G> => ({
  ...NOTHING,
  goal,
  reviews: goal.daysLeft ? 0 : Math.min(goal.reviewable - goal.added, goal.test.questions),
});

/**
 * Shares out a day's minutes: first the misses, then any mock, and the rest to each test by its claim. A test spends
 * its part on its course and, once that is done, on reviews.
 */
export function dayShares<G extends Goal>(start: DayStart<G>): Share<G>[] {
  const { goals, minutes, pace, daysStudied } = start;
  if (goals.some(({ daysLeft }) => daysLeft === 0)) return goals.map(warmUp);
  const claims = claimsOf(start);
  const whole = 60 * minutes * (claims.some(({ isRushed }) => isRushed) ? 1 : (LIGHT_DAYS[daysStudied] ?? 1));
  const owed = reviewsOwed(start, whole);
  let left = whole - sum(owed, (count) => count) * pace.reviewSeconds;

  let mocks = 0;
  const firsts = claims.map((claim, index) => {
    const { test, daysLeft, daysSinceMock } = claim.goal;
    // However little was studied, the real exam should not be the first one. On any other day, one mock is enough.
    const hasRoom = daysLeft === 1 || (!mocks && claim.claim > 0 && left >= mockSeconds(test, pace) / 2);
    const hasMock = hasRoom && isMockDay(daysSinceMock, daysLeft);
    if (hasMock) [mocks, left] = [mocks + 1, left - mockSeconds(test, pace)];
    return { ...claim, hasMock, reviews: owed[index] ?? 0 };
  });

  // A day with no mock is never without something new, which goes to the test with the greatest claim.
  const neediest = firsts.reduce((a, b) => (b.claim > a.claim ? b : a));
  let lacksNew = !mocks;
  return firsts.map((first, index) => {
    const { goal, claim, isRushed, hasMock } = first;
    const part = Math.max(0, (left * claim) / (sum(firsts.slice(index), (other) => other.claim) || 1));
    const fresh = newWork(goal, isRushed, part, pace, Number(lacksNew && first === neediest));
    const spent = secondsOf({ ...NOTHING, ...fresh, goal }, pace);
    const hasRunOut = isRushed ? fresh.inRounds === unseenOf(goal) : fresh.stages === goal.stages.length;
    const spare = hasRunOut ? Math.max(0, Math.round((part - spent) / pace.reviewSeconds)) : 0;
    const reviews = Math.min(goal.reviewable, first.reviews + spare);
    left -= spent + (reviews - first.reviews) * pace.reviewSeconds;
    lacksNew &&= !spent;
    return { goal, reviews, hasMock, ...fresh };
  });
}
