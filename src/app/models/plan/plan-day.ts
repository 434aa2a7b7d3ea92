import { EXAM } from '../exam';

export type PlanPhase = 'cover' | 'review' | 'eve' | 'exam';

/** How one day's answers are shared out. */
export interface DayLoad {
  readonly phase: PlanPhase;
  readonly fresh: number;
  readonly reviews: number;
  readonly mockExam: boolean;
}

/** Where a learner stands as a day begins. */
export interface DayStart {
  /** Study days before the exam, this one included: 1 on the eve, 0 on the day. */
  readonly daysLeft: number;
  /** The answers that fit in the day's minutes. */
  readonly budget: number;
  readonly seen: number;
  readonly unseen: number;
}

/** The share of a day that goes to new questions while there are any. */
const FRESH_SHARE = 0.85;
/** Days before the exam. A mock exam teaches less than as many chosen questions, so there are few. */
const MOCK_DAYS = [1, 4, 8, 14];
const MOCK_EVERY = 28;
/** The answers on the day of the exam, once the bank is covered. */
const WARM_UP = 30;

function hasMockExam({ daysLeft, budget, seen, unseen }: DayStart): boolean {
  const isMockDay = MOCK_DAYS.includes(daysLeft) || (daysLeft > 0 && daysLeft % MOCK_EVERY === 0);
  if (!isMockDay || Math.min(budget, seen + unseen) < EXAM.questions) return false;
  // However little was studied, the real exam should not be the first one.
  return seen >= unseen || (daysLeft === 1 && budget >= 2 * EXAM.questions);
}

function phaseOf({ daysLeft, unseen }: DayStart): PlanPhase {
  if (daysLeft <= 1) return daysLeft === 1 ? 'eve' : 'exam';
  return unseen > 0 ? 'cover' : 'review';
}

export function dayLoad(start: DayStart): DayLoad {
  const { daysLeft, budget, seen, unseen } = start;
  const mockExam = hasMockExam(start);
  const answers = Math.min(daysLeft === 0 && unseen === 0 ? WARM_UP : Infinity, budget, seen + unseen);
  const practice = answers - (mockExam ? EXAM.questions : 0);
  const fresh = Math.min(unseen, Math.max(Math.ceil(practice * FRESH_SHARE), practice - seen));
  return { phase: phaseOf(start), fresh, reviews: practice - fresh, mockExam };
}

export const answersIn = ({ fresh, reviews, mockExam }: DayLoad): number =>
  fresh + reviews + (mockExam ? EXAM.questions : 0);
