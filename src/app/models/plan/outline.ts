import type { Pace } from '../history/pace';
import { sum } from '../ordering';
import type { TestId } from '../theory-test';
import { leftOf, type PlanStart } from './dated-day';
import { type Amounts, dayShares, reviewsWanted, type Share, unseenOf } from './day-shares';
import { type Goal, goalsOn } from './goal';
import type { PlanInput } from './plan-input';

/** The plan never suggests more than a person will keep up, nor less than makes a habit. */
const SUGGESTED_MINUTES = { min: 10, max: 90, step: 5 } as const;

/** Where one test will stand on the day of its exam. */
export interface Arrival {
  readonly test: TestId;
  readonly unseen: number;
  /** The share of the reviews wanted that the last month and the days to come give. */
  readonly reviewed: number;
}

/** The days up to the last exam, for a learner who does what is left of today and every day after it. */
export interface Outline {
  /** From tomorrow. */
  readonly days: readonly (readonly Share[])[];
  readonly arrivals: readonly Arrival[];
}

/** A goal once `amounts` have been done, with the misses to expect from them. */
function after(goal: Goal, { reviews, hasMock, stages, inRounds }: Amounts, pace: Pace): Goal {
  const met = sum(goal.stages.slice(0, stages), ({ own }) => own) + Math.min(inRounds, unseenOf(goal));
  // Rounds draw on every stage alike.
  const kept = inRounds ? Math.max(0, 1 - inRounds / unseenOf(goal)) : 1;
  const missed = Math.round(met * pace.missShare);
  return {
    ...goal,
    reviewable: Math.round(goal.reviewable + met),
    owed: Math.max(0, goal.owed - reviews) + missed,
    missedYesterday: Math.max(0, goal.missedYesterday - reviews) + missed,
    recentReviews: goal.recentReviews + reviews + (hasMock ? (goal.test.questions * goal.reviewable) / goal.size : 0),
    stages: kept
      ? goal.stages.slice(stages).map(({ words, own }) => ({ words, unseen: own * kept, own: own * kept }))
      : [],
    daysSinceMock: hasMock ? 1 : goal.daysSinceMock,
  };
}

/** Returns a function that plays the days out at any minutes. It starts from what has really been done today. */
export function outlineAt(input: PlanInput, start: PlanStart): (minutes: number) => Outline {
  const { pace } = start;
  const tomorrow = goalsOn(input, start.today + 1);
  const wanted = new Map(start.goals.map((goal) => [goal.test, reviewsWanted(goal)]));
  return (minutes) => {
    const today = dayShares({ ...start, minutes });
    let goals = today.flatMap((share, index) => {
      // Today counts towards the first mock, though nothing may have been answered yet.
      const daysSinceMock = share.goal.done.hasMock ? 1 : share.goal.daysSinceMock + 1;
      return tomorrow.slice(index, index + 1).map((goal) => after({ ...goal, daysSinceMock }, leftOf(share), pace));
    });
    const days: Share[][] = [];
    const arrivals: Arrival[] = [];
    for (;;) {
      for (const goal of goals.filter(({ daysLeft }) => daysLeft < 0)) {
        const reviewed = goal.recentReviews / (wanted.get(goal.test) || 1);
        arrivals.push({ test: goal.test.id, unseen: unseenOf(goal), reviewed });
      }
      goals = goals.filter(({ daysLeft }) => daysLeft >= 0);
      if (!goals.length) return { days, arrivals };
      const shares = dayShares({ goals, minutes, pace, daysStudied: start.daysStudied + days.length + 1 });
      days.push(shares);
      goals = shares.map(({ goal, ...amounts }) =>
        after({ ...goal, daysLeft: goal.daysLeft - 1, daysSinceMock: goal.daysSinceMock + 1 }, amounts, pace),
      );
    }
  };
}

/**
 * The fewest minutes a day that finish the course and give the reviews wanted, or else the most that are ever
 * suggested. A test in `ready` needs no more than it gets.
 */
export function suggestedMinutes(input: PlanInput, start: PlanStart, ready: readonly TestId[] = []): number {
  const { min, max, step } = SUGGESTED_MINUTES;
  const outline = outlineAt(input, start);
  const isServed = ({ test, unseen, reviewed }: Arrival): boolean => ready.includes(test) || (!unseen && reviewed >= 1);
  let [low, high] = [min / step, max / step];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (outline(middle * step).arrivals.every(isServed)) high = middle;
    else low = middle + 1;
  }
  return high * step;
}
