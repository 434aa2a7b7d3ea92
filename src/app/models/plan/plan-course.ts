import { MINUTES_PER_DAY } from '../settings';
import type { TestId } from '../theory-test';
import { UNDONE, worthOfAnswer } from './answers-needed';
import { answersIn, dayLoads, type DayStart, type Goal, type Load } from './plan-day';

export type Fit = 'enough' | 'tight' | 'short';

/** Closer to the exam than this, less can go wrong, so the minutes offered leave less and less margin. */
const FULL_MARGIN_DAYS = 7;
/** The plan never suggests more than a person will keep up, nor less than makes a habit. */
const SUGGESTED_MINUTES = { min: 10, max: 90, step: 5 } as const;

/** The days up to the last exam, for a learner who does each day's plan. */
export interface Course {
  /** Each day's loads, from today. */
  readonly days: readonly (readonly Load[])[];
  readonly unseenAtExam: number;
  /** The answers needed that the days do not give, for each question of the test that is worst served. */
  readonly undone: number;
}

function nextMorning(load: Load): Goal {
  const { goal, fresh, mockExam } = load;
  const size = goal.seen + goal.unseen;
  let unseen = goal.unseen - fresh;
  // A mock exam draws from the whole bank, so it also shows some of what is unseen.
  if (mockExam) unseen -= Math.floor((goal.test.questions * unseen) / size);
  const answersNeeded = goal.answersNeeded - answersIn(load) * worthOfAnswer(goal.daysLeft);
  return { test: goal.test, daysLeft: goal.daysLeft - 1, seen: size - unseen, unseen, answersNeeded };
}

/** A test in `ready` needs no more than it gets: the estimate already expects a pass. */
export function courseFrom(start: DayStart, ready: readonly TestId[] = []): Course {
  const days: Load[][] = [];
  let { goals, isExamDay } = start;
  let [unseenAtExam, undone] = [0, 0];
  while (goals.length) {
    const loads = dayLoads({ ...start, goals, isExamDay });
    days.push(loads);
    const next = loads.map(nextMorning);
    for (const { test, daysLeft, seen, unseen, answersNeeded } of next) {
      if (daysLeft >= 0 || ready.includes(test.id)) continue;
      unseenAtExam += unseen;
      undone = Math.max(undone, answersNeeded / Math.max(1, seen + unseen));
    }
    goals = next.filter(({ daysLeft }) => daysLeft >= 0);
    isExamDay = goals.some(({ daysLeft }) => daysLeft === 0);
  }
  return { days, unseenAtExam, undone };
}

export function fitOf({ unseenAtExam, undone }: Course): Fit {
  if (unseenAtExam > 0 || undone > UNDONE.tight) return 'short';
  return undone > UNDONE.enough ? 'tight' : 'enough';
}

/** The fewest minutes a day that are enough with a margin. Null if even the longest day that can be set is not enough. */
export function minutesNeeded(start: Omit<DayStart, 'minutes'>, ready: readonly TestId[] = []): number | null {
  const { min, step } = SUGGESTED_MINUTES;
  const courseAt = (steps: number): Course => courseFrom({ ...start, minutes: steps * step }, ready);
  const margin = (UNDONE.enough - UNDONE.suggested) * Math.min(1, (start.goals[0]?.daysLeft ?? 0) / FULL_MARGIN_DAYS);
  let [low, high] = [min / step, MINUTES_PER_DAY.max / step];
  if (fitOf(courseAt(high)) !== 'enough') return null;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const { unseenAtExam, undone } = courseAt(middle);
    if (unseenAtExam === 0 && undone <= UNDONE.enough - margin) high = middle;
    else low = middle + 1;
  }
  return high * step;
}

export const suggestedMinutes = (start: Omit<DayStart, 'minutes'>): number =>
  Math.min(SUGGESTED_MINUTES.max, minutesNeeded(start) ?? Infinity);
