import type { QuestionEntry } from '../bank/question';
import type { Syllabus } from '../bank/syllabus';
import { addedQuestions, courseOf, isPending, type StageProgress } from '../course/course';
import { atDawn, daysSince, type History, historyOf, isMissed } from '../history/history';
import { sum } from '../ordering';
import { sittingsAhead } from '../sitting';
import type { TheoryTest } from '../theory-test';
import { dayNumber } from '../time/day';
import { daysSinceMock } from './mock-days';
import type { PlanInput } from './plan-input';

/** Reviews older than this have faded, and no longer count towards the time being enough. */
const RECENT_DAYS = 30;

/** What is left of a stage. */
export interface StageLeft {
  readonly words: number;
  readonly unseen: number;
  /** Those of the unseen that no nearer test asks. */
  readonly own: number;
}

/** Where a learner stands towards one dated test as a day begins, in counts. A question of both belongs to the nearer. */
export interface Goal {
  readonly test: TheoryTest;
  /** Study days before the exam, this one included: 1 on the eve, 0 on the day. */
  readonly daysLeft: number;
  readonly size: number;
  /** The questions that a review can ask: the seen, and any that an update added to a stage that was done. */
  readonly reviewable: number;
  /** Those of them that it must ask, as they were missed or added, and those that were missed yesterday, or added. */
  readonly owed: number;
  readonly missedYesterday: number;
  readonly added: number;
  readonly recentReviews: number;
  readonly stages: readonly StageLeft[];
  readonly daysSinceMock: number;
}

/** A goal, with the questions and stages that it counts. */
export interface GoalInFull extends Goal {
  readonly syllabus: Syllabus;
  readonly pending: readonly StageProgress[];
  readonly toReview: readonly QuestionEntry[];
  /** The unseen questions of `pending` that no nearer test asks. */
  readonly toMeet: readonly QuestionEntry[];
}

function goalOf(
  { profile }: PlanInput,
  syllabus: Syllabus,
  nearer: readonly Syllabus[],
  day: number,
): Omit<GoalInFull, 'daysLeft'> {
  const isOwn = ({ id }: QuestionEntry): boolean => !nearer.some(({ byId }) => byId.has(id));
  const course = courseOf(syllabus, profile, day);
  const pending = course.filter(isPending);
  const added = addedQuestions(course).filter(isOwn);
  const own = syllabus.questions.filter(isOwn);
  const seen: QuestionEntry[] = [];
  const histories: History[] = [];
  for (const question of own) {
    const history = atDawn(historyOf(profile.totals.histories, question), day);
    if (!history) continue;
    seen.push(question);
    histories.push(history);
  }
  const misses = histories.filter(isMissed);
  const toMeet = pending.map(({ unseen }) => unseen.filter(isOwn));
  return {
    test: syllabus.test,
    size: own.length,
    reviewable: seen.length + added.length,
    owed: misses.length + added.length,
    missedYesterday: misses.filter((history) => daysSince(history, day) <= 1).length,
    added: added.length,
    recentReviews: sum(histories, ({ days }) => days.filter((on, turn) => turn && on >= day - RECENT_DAYS).length),
    stages: pending.map(({ stage, unseen }, index) => ({
      words: stage.words,
      unseen: unseen.length,
      own: toMeet[index]?.length ?? 0,
    })),
    daysSinceMock: daysSinceMock(profile, syllabus.test.id, day),
    syllabus,
    pending,
    toReview: [...seen, ...added],
    toMeet: toMeet.flat(),
  };
}

/** For each exam that is ahead now, the nearest first, as things stand when the study day `day` begins. */
export function goalsOn(input: PlanInput, day: number): GoalInFull[] {
  const goals: GoalInFull[] = [];
  for (const { test, date } of sittingsAhead(input.profile.settings, input.now)) {
    const syllabus = input.syllabuses.find((candidate) => candidate.test.id === test.id);
    const nearer = goals.map((goal) => goal.syllabus);
    if (syllabus) goals.push({ ...goalOf(input, syllabus, nearer, day), daysLeft: dayNumber(date) - day });
  }
  return goals;
}
