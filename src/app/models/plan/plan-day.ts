import type { TheoryTest } from '../theory-test';
import { UNDONE } from './answers-needed';

/** Where a learner stands towards one test as a day begins. A question of both tests counts for the nearer. */
export interface Goal {
  readonly test: TheoryTest;
  /** Study days before the exam, this one included: 1 on the eve, 0 on the day. */
  readonly daysLeft: number;
  readonly seen: number;
  readonly unseen: number;
  /** The answers that it would take to learn its questions. */
  readonly answersNeeded: number;
}

export interface DayStart {
  /** The nearest first. */
  readonly goals: readonly Goal[];
  readonly minutes: number;
  readonly secondsPerAnswer: number;
  /** Even if that exam has been sat by now. */
  readonly isExamDay: boolean;
}

/** What one test gets of a day. */
export interface Load {
  readonly goal: Goal;
  readonly fresh: number;
  readonly reviews: number;
  readonly mockExam: boolean;
}

/** The day of an exam is short on purpose. */
const EXAM_DAY_MINUTES = 30;
/** The share of a day that goes to new questions while there are any. */
const FRESH_SHARE = 0.85;
/** Days before the exam. A mock exam teaches less than as many chosen questions, so there are few. */
const MOCK_DAYS = [1, 4, 8, 14];
const MOCK_EVERY = 28;
/** A test's answers on its own day, once its questions have all been seen. */
const WARM_UP = 30;
/** In sharing out a day, at least this much of a test's answers needed counts, so that neither test is set aside. */
const LEAST_SHARE = 0.25;
/** Added to the days left, so that a test does not take the whole of its last days from the other. */
const EASING_DAYS = 2.5;

export const sum = <T>(items: readonly T[], amount: (item: T) => number): number =>
  items.reduce((total, item) => total + amount(item), 0);

const answersFitting = (minutes: number, secondsPerAnswer: number): number =>
  Math.round((minutes * 60) / secondsPerAnswer);

export const minutesFor = (answers: number, secondsPerAnswer: number): number =>
  answers && Math.max(1, Math.round((answers * secondsPerAnswer) / 60));

export const mockAnswers = ({ goal, mockExam }: Load): number => (mockExam ? goal.test.questions : 0);

export const answersIn = (load: Load): number => load.fresh + load.reviews + mockAnswers(load);

/** Two tests on one date rehearse a day apart, so that a short day still has room for each. */
function hasMockExam(goal: Goal, goals: readonly Goal[], budget: number): boolean {
  const { test, daysLeft, seen, unseen } = goal;
  const daysBefore = daysLeft - goals.filter((other) => other.daysLeft === daysLeft).indexOf(goal);
  const isMockDay = MOCK_DAYS.includes(daysBefore) || (daysBefore > 0 && daysBefore % MOCK_EVERY === 0);
  if (!isMockDay || Math.min(budget, seen + unseen) < test.questions) return false;
  // However little was studied, the real exam should not be the first one.
  return seen >= unseen || (daysBefore === 1 && budget >= 2 * test.questions);
}

/**
 * The answers a day that a test calls for: more for a nearer one, and for a weaker one. `later` are the answers that
 * it will have to itself once the other test is over.
 */
function urgency({ answersNeeded, seen, unseen, daysLeft }: Goal, later: number): number {
  const pressing = answersNeeded - UNDONE.suggested * (seen + unseen) - later;
  return Math.max(1, pressing, LEAST_SHARE * answersNeeded) / (daysLeft + EASING_DAYS);
}

/** The most that a test can be given: each question comes once a day. */
function room({ test, daysLeft, seen, unseen }: Goal, mockExam: boolean): number {
  return Math.min(daysLeft === 0 && unseen === 0 ? WARM_UP : Infinity, seen + unseen - (mockExam ? test.questions : 0));
}

/** Shares a day's minutes among the tests: first any mock exam, and then practice by urgency. */
export function dayLoads({ goals, minutes, secondsPerAnswer, isExamDay }: DayStart): Load[] {
  let budget = answersFitting(isExamDay ? Math.min(minutes, EXAM_DAY_MINUTES) : minutes, secondsPerAnswer);
  const planned = goals.map((goal) => {
    const mockExam = !isExamDay && hasMockExam(goal, goals, budget);
    if (mockExam) budget -= goal.test.questions;
    const later = (goal.daysLeft - (goals[0]?.daysLeft ?? 0)) * answersFitting(minutes, secondsPerAnswer);
    return { goal, mockExam, most: room(goal, mockExam), weight: urgency(goal, later) };
  });
  return planned.map(({ goal, mockExam, most, weight }, index) => {
    const rest = planned.slice(index);
    const share = Math.round((budget * weight) / sum(rest, (other) => other.weight));
    const leftByOthers = budget - sum(rest.slice(1), (other) => other.most);
    const practice = Math.min(most, Math.max(share, leftByOthers));
    budget -= practice;
    const fresh = Math.min(goal.unseen, Math.max(Math.ceil(practice * FRESH_SHARE), practice - goal.seen));
    return { goal, fresh, reviews: practice - fresh, mockExam };
  });
}
