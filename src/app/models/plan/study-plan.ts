import type { Day } from '../time/day';
import { type ExamAttempt, isRunning } from '../exam/exam';
import { interleaved } from '../ordering';
import type { QuestionEntry } from '../bank/question';
import { practisedOn } from '../recall/question-history';
import { isUnseen } from '../recall/trace';
import { studyDay } from '../time/study-day';
import type { TestId } from '../theory-test';
import { suggestedMinutes } from './plan-course';
import { answersIn, dayLoads, minutesFor, mockAnswers, sum } from './plan-day';
import type { PlanInput } from './plan-input';
import { planOrder } from './plan-order';
import { type PlanStart, planStart } from './plan-start';

/** What the app asks for on one day. A planned mock exam's questions count as reviews. */
export interface Work {
  readonly reviews: number;
  readonly fresh: number;
}

/** `reviews` and `fresh` are what is left of it. */
export interface TodaysPlan extends Work {
  readonly start: PlanStart;
  /** The learner's minutes a day, or the suggested ones until they have been fixed. */
  readonly minutesPerDay: number;
  /** Today's answers, a planned mock exam's included. It stays put all day, unless the settings change. */
  readonly total: number;
  /** Equals `total` when the day is done. */
  readonly done: number;
  readonly minutesLeft: number;
  /** What is left to practise today, in order. A pending mock exam is not in it. */
  readonly queue: QuestionEntry[];
  /** The tests whose planned mock exam is still to be sat. */
  readonly mockExams: TestId[];
}

/** The exams handed in on `day`, with how many questions were answered in each. */
function examsOn(day: Day, attempts: readonly ExamAttempt[]): { test: TestId; answered: number }[] {
  // Working out the study day of thousands of old attempts would delay Home.
  const dayBefore = new Date(Date.parse(day) - 86_400_000).toISOString();
  return attempts
    .filter((attempt) => {
      const endedAt = attempt.submittedAt ?? attempt.deadlineAt;
      return endedAt > dayBefore && !isRunning(attempt) && studyDay(new Date(endedAt)) === day;
    })
    .map(({ test, choices }) => ({ test, answered: choices.filter((choice) => choice !== null).length }));
}

/** Null with no exam ahead. Work in any mode counts towards the day, but a question practised twice counts once. */
export function todaysPlan(input: PlanInput): TodaysPlan | null {
  const start = planStart(input);
  if (!start) return null;
  const { settings, examAttempts, totals } = input.profile;
  const minutesPerDay = settings.minutesPerDay ?? suggestedMinutes(start);
  const loads = dayLoads({ ...start, minutes: minutesPerDay });

  const exams = examsOn(start.today, examAttempts);
  const mocks = loads
    .filter(({ mockExam }) => mockExam)
    .map((load) => {
      const { id, questions } = load.goal.test;
      // An exam left mostly blank was not sat.
      return { load, sat: exams.find(({ test, answered }) => test === id && answered >= questions / 2) };
    });
  const pending = mocks.filter(({ sat }) => !sat).map(({ load }) => load);
  const inOtherExams = sum(exams, ({ answered }) => answered) - sum(mocks, ({ sat }) => sat?.answered ?? 0);
  // Of every test: the morning's warm-up still counts once that exam is over.
  const practised = practisedOn(totals.recall, start.today).filter((id) =>
    input.syllabuses.some(({ byId }) => byId.has(id)),
  ).length;

  const orders = loads.map((load) => planOrder(start.histories.get(load.goal) ?? [], load));
  const waiting = interleaved(orders.map(({ planned }) => planned))
    .concat(...orders.map(({ spare }) => spare))
    .filter(({ today }) => !today)
    .slice(0, Math.max(0, sum(loads, ({ fresh, reviews }) => fresh + reviews) - practised - inOtherExams));
  const fresh = waiting.filter(({ atDawn }) => isUnseen(atDawn)).length;
  const total = sum(loads, answersIn);
  const left = waiting.length + sum(pending, mockAnswers);
  return {
    start,
    minutesPerDay,
    total,
    done: total - left,
    fresh,
    reviews: left - fresh,
    minutesLeft: minutesFor(left, start.secondsPerAnswer),
    queue: waiting.map(({ question }) => question),
    mockExams: pending.map(({ goal }) => goal.test.id),
  };
}

/** About five minutes' worth, after which the learner may stop or go on. */
export const nextRound = <Q>(queue: readonly Q[]): Q[] => queue.slice(0, 15);
