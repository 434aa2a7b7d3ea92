import type { TestId } from '../theory-test';
import { answersFitting, answersIn, dayLoads, type DayStart, type Goal, type Load, SPARE_DAYS } from './plan-day';
import { MINUTES_PER_DAY } from '../settings';

export type Fit = 'enough' | 'tight' | 'short';

/** The shares of the answers needed that make the time enough, and tight. */
const FIT = { enough: 0.9, tight: 0.7 } as const;
/** However long the days, a pass can spare no more answers than this for each question. */
const MOST_SPARED = 0.9;
/** The plan never suggests more than a person will keep up, nor less than makes a habit. */
export const SUGGESTED_MINUTES = { min: 10, max: 90, step: 5 } as const;

/** The days up to the last exam, for a learner who does each day's plan. */
export interface Course {
  /** Each day's loads, from today. */
  readonly days: readonly (readonly Load[])[];
  readonly unseenAtExam: number;
  /** The share of the answers needed that the days give, in the test that is worst served. */
  readonly coverage: number;
}

function nextMorning(load: Load): Goal {
  const { goal, fresh, mockExam } = load;
  const size = goal.seen + goal.unseen;
  let unseen = goal.unseen - fresh;
  // A mock exam draws from the whole bank, so it also shows some of what is unseen.
  if (mockExam) unseen -= Math.floor((goal.test.questions * unseen) / size);
  const answersNeeded = goal.answersNeeded - answersIn(load);
  return { test: goal.test, daysLeft: goal.daysLeft - 1, seen: size - unseen, unseen, answersNeeded };
}

/** A test in `ready` needs no more than it gets: the estimate already expects a pass. */
export function courseFrom(start: DayStart, ready: readonly TestId[] = []): Course {
  const days: Load[][] = [];
  const spare = (SPARE_DAYS * answersFitting(start.minutes, start.secondsPerAnswer)) / start.goals.length;
  let { goals, isExamDay } = start;
  let [unseenAtExam, coverage] = [0, Infinity];
  while (goals.length) {
    const loads = dayLoads({ ...start, goals, isExamDay });
    days.push(loads);
    const next = loads.map(nextMorning);
    for (const { test, daysLeft, seen, unseen, answersNeeded: undone } of next) {
      if (daysLeft >= 0 || ready.includes(test.id)) continue;
      const needed = start.goals.find((goal) => goal.test === test)?.answersNeeded ?? 0;
      // The day of the exam is short on purpose, so its length says nothing of what can be spared.
      const spared = Math.min(days.length > 1 ? spare : Infinity, MOST_SPARED * (seen + unseen));
      unseenAtExam += unseen;
      coverage = Math.min(coverage, (needed - undone + spared) / Math.max(1, needed));
    }
    goals = next.filter(({ daysLeft }) => daysLeft >= 0);
    isExamDay = goals.some(({ daysLeft }) => daysLeft === 0);
  }
  return { days, unseenAtExam, coverage };
}

export function fitOf({ unseenAtExam, coverage }: Course): Fit {
  if (unseenAtExam > 0 || coverage < FIT.tight) return 'short';
  return coverage < FIT.enough ? 'tight' : 'enough';
}

/** The fewest minutes a day that give every answer needed. Null if even the longest day that can be set is not enough. */
export function minutesNeeded(start: Omit<DayStart, 'minutes'>, ready: readonly TestId[] = []): number | null {
  const { min, step } = SUGGESTED_MINUTES;
  const courseAt = (steps: number): Course => courseFrom({ ...start, minutes: steps * step }, ready);
  let [low, high] = [min / step, MINUTES_PER_DAY.max / step];
  if (fitOf(courseAt(high)) !== 'enough') return null;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const { unseenAtExam, coverage } = courseAt(middle);
    if (unseenAtExam === 0 && coverage >= 1) high = middle;
    else low = middle + 1;
  }
  return high * step;
}

export const suggestedMinutes = (start: Omit<DayStart, 'minutes'>): number =>
  Math.min(SUGGESTED_MINUTES.max, minutesNeeded(start) ?? Infinity);
