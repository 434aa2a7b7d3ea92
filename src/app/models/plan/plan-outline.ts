import { type Day, daysFrom } from '../day';
import { EXAM } from '../exam';
import { type PlanBudget, planBudget, SPARE_DAYS } from './plan-budget';
import { answersIn, type DayLoad, dayLoad } from './plan-day';
import type { PlanInput } from './plan-input';

/** The shares of the answers needed that make the time enough, and tight. */
const FIT = { enough: 0.95, tight: 0.7 } as const;
/** However long the days, a pass can spare no more answers than this for each question of the bank. */
const MOST_SPARED = 0.9;

export interface PlanDay extends DayLoad {
  readonly day: Day;
  readonly minutes: number;
}

export interface PlanOutline {
  /** The learner's own budget, or else the suggested one. */
  readonly minutesPerDay: number;
  readonly suggestedMinutes: number;
  readonly fit: 'enough' | 'tight' | 'short';
  readonly unseenAtExam: number;
  /** From today, whole, to the day of the exam. */
  readonly days: PlanDay[];
}

function fitOf({ start, answersNeeded, histories }: PlanBudget, days: readonly PlanDay[]): PlanOutline['fit'] {
  // The day of the exam is short on purpose, so its length says nothing of what can be spared.
  const spared = Math.min(start.daysLeft ? SPARE_DAYS * start.budget : Infinity, MOST_SPARED * histories.length);
  const covered = days.reduce((sum, day) => sum + answersIn(day), spared);
  if (covered < FIT.tight * answersNeeded) return 'short';
  return covered < FIT.enough * answersNeeded ? 'tight' : 'enough';
}

/** The days up to the exam, for a learner who does each day's plan. Null with no exam ahead. */
export function planOutline(input: PlanInput): PlanOutline | null {
  const budget = planBudget(input);
  if (!budget) return null;
  const { start, minutesPerDay, suggestedMinutes } = budget;
  const size = start.seen + start.unseen;

  let { unseen } = start;
  const days = daysFrom(budget.today, start.daysLeft + 1).map((day, index) => {
    const load = dayLoad({ ...start, daysLeft: start.daysLeft - index, seen: size - unseen, unseen });
    unseen -= load.fresh;
    // A mock exam draws from the whole bank, so it also shows some of what is unseen.
    if (load.mockExam) unseen -= Math.floor((EXAM.questions * unseen) / size);
    return { day, ...load, minutes: Math.round((answersIn(load) * budget.secondsPerAnswer) / 60) };
  });
  const fit = unseen > 0 ? 'short' : fitOf(budget, days);
  return { minutesPerDay, suggestedMinutes, fit, unseenAtExam: unseen, days };
}
