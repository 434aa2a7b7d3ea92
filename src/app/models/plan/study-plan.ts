import { dueCards } from '../card-state';
import type { Day } from '../day';
import { EXAM, type ExamAttempt, isRunning } from '../exam';
import { planBudget } from './plan-budget';
import { answersIn, dayLoad } from './plan-day';
import type { PlanInput } from './plan-input';
import { planOrder } from './plan-order';
import type { Question } from '../question';
import { studyDay } from '../study-day';

export type { PlanInput };

export interface TodaysPlan {
  /** Today's answers, a planned mock exam's included. It stays put all day, unless the settings change. */
  readonly total: number;
  /** Equals `total` when the day is done. */
  readonly done: number;
  readonly minutesLeft: number;
  /** What is left to practise today, in order. A pending mock exam is not in it. */
  readonly queue: Question[];
  /** It is 'none' on a day with no mock exam planned, even if the learner sits one. */
  readonly mockExam: 'none' | 'pending' | 'done';
  /** Due cards that the plan leaves for a later day. */
  readonly deferredReviews: number;
}

/** How many questions were answered in each exam handed in on `day`. */
function examsOn(day: Day, attempts: readonly ExamAttempt[]): number[] {
  return attempts
    .filter((attempt) => !isRunning(attempt) && studyDay(new Date(attempt.submittedAt ?? attempt.deadlineAt)) === day)
    .map(({ choices }) => choices.filter((choice) => choice !== null).length);
}

/** Null with no exam ahead. Work in any mode counts towards the day, but a question practised twice counts once. */
export function todaysPlan(input: PlanInput): TodaysPlan | null {
  const budget = planBudget(input);
  if (!budget) return null;
  const { deck, profile, now } = input;
  const { histories } = budget;
  const load = dayLoad(budget.start);

  const exams = examsOn(budget.today, profile.examAttempts);
  // An exam left mostly blank was not sat.
  const plannedExam = load.mockExam ? exams.findIndex((answered) => answered >= EXAM.questions / 2) : -1;
  const isMockPending = load.mockExam && plannedExam < 0;
  const inOtherExams = exams.reduce((sum, answered, index) => sum + (index === plannedExam ? 0 : answered), 0);
  const practised = histories.filter(({ today }) => today === 'practice').length;

  const queue = planOrder(histories, load)
    .filter(({ today }) => !today)
    .slice(0, Math.max(0, load.fresh + load.reviews - practised - inOtherExams))
    .map(({ question }) => question);
  const queued = new Set(queue.map(({ id }) => id));
  const total = answersIn(load);
  const left = queue.length + (isMockPending ? EXAM.questions : 0);
  return {
    total,
    done: total - left,
    minutesLeft: left && Math.max(1, Math.round((left * profile.totals.recall.pace.seconds) / 60)),
    queue,
    mockExam: isMockPending ? 'pending' : load.mockExam ? 'done' : 'none',
    deferredReviews: dueCards(deck, now).filter(({ questionId }) => !queued.has(questionId)).length,
  };
}

/** About five minutes' worth, after which the learner may stop or go on. */
export const nextRound = (queue: readonly Question[]): Question[] => queue.slice(0, 15);
