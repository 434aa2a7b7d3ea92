import { isExamOver } from '../countdown';
import { type Day, daysBetween } from '../day';
import type { DayStart } from './plan-day';
import type { PlanInput } from './plan-input';
import { historiesOf, isUnseen, type QuestionHistory } from '../recall/question-history';
import { answersToLearn } from './risk';
import { studyDay } from '../study-day';

/** The plan never suggests more than a person will keep up, nor less than makes a habit. */
export const SUGGESTED_MINUTES = { min: 10, max: 90, onExamDay: 30, step: 5 } as const;
/**
 * Some questions are always half learnt, and a pass does not need them all. Leaving this many days' work undone
 * keeps the last misses from piling up on the eve.
 */
export const SPARE_DAYS = 2.5;

/** The time that there is and the work that is left, as the study day began. Today's answers change none of it. */
export interface PlanBudget {
  readonly today: Day;
  readonly start: DayStart;
  readonly histories: readonly QuestionHistory[];
  readonly secondsPerAnswer: number;
  readonly answersNeeded: number;
  readonly suggestedMinutes: number;
  readonly minutesPerDay: number;
}

function suggestMinutes(minutesNeeded: number, daysLeft: number): number {
  const { min, max, onExamDay, step } = SUGGESTED_MINUTES;
  const daily = Math.ceil(minutesNeeded / (daysLeft + SPARE_DAYS) / step) * step;
  return Math.max(min, Math.min(daysLeft === 0 ? onExamDay : max, daily));
}

/** Null when there is no exam ahead. */
export function planBudget({ bank, profile, now }: PlanInput): PlanBudget | null {
  const { examDate } = profile.settings;
  if (!examDate || isExamOver(examDate, now)) return null;

  const today = studyDay(now);
  const daysLeft = daysBetween(today, examDate);
  const { recall } = profile.totals;
  const histories = historiesOf(bank, recall, today);
  const unseen = histories.filter(({ atDawn }) => isUnseen(atDawn)).length;
  const secondsPerAnswer = recall.pace.day === today ? recall.pace.secondsBefore : recall.pace.seconds;
  const answersNeeded = answersToLearn(histories.map(({ atDawn }) => atDawn));
  const suggestedMinutes = suggestMinutes((answersNeeded * secondsPerAnswer) / 60, daysLeft);
  const minutesPerDay = profile.settings.minutesPerDay ?? suggestedMinutes;
  const budget = Math.round((minutesPerDay * 60) / secondsPerAnswer);
  const start = { daysLeft, budget, seen: histories.length - unseen, unseen };
  return { today, start, histories, secondsPerAnswer, answersNeeded, suggestedMinutes, minutesPerDay };
}
