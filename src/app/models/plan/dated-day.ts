import type { QuestionEntry } from '../bank/question';
import { courseOf, isPending, type StageProgress } from '../course/course';
import { newQuestionSeconds } from '../course/stage';
import { atDawn, type History, historyOf, isMissed, lastDayOf } from '../history/history';
import { paceOn } from '../history/pace';
import { introductionOrder } from '../practice/introduction-order';
import { mostNeededFirst } from '../practice/priority';
import { ROUND } from '../practice/round';
import type { Profile } from '../profile/profile';
import { dayNumber } from '../time/day';
import { studyDay } from '../time/study-day';
import { type Amounts, dayShares, type DayStart, type Share } from './day-shares';
import { type GoalInFull, goalsOn } from './goal';
import { daysStudied, examsOn, satMockOn } from './mock-days';
import type { PlanInput } from './plan-input';
import { inDayOrder, mockStep, type ReviewPart, reviewSteps, stageStep, type Step } from './step';

/** A goal as the day began, with what has been done for it since, in any mode. */
export interface GoalToday extends GoalInFull {
  readonly done: Amounts;
  /** The stages that were pending at dawn, as they stand now. */
  readonly stagesNow: readonly StageProgress[];
}

/** How things stood as the study day began. Today's answers change only what is `done`, so the steps hold still. */
export interface PlanStart extends Omit<DayStart<GoalToday>, 'minutes'> {
  readonly today: number;
}

function isAnsweredOn(day: number, { totals }: Profile, { id }: QuestionEntry): boolean {
  const history = totals.histories[id];
  return !!history && lastDayOf(history) === day;
}

function withDone(goal: GoalInFull, profile: Profile, today: number): GoalToday {
  // A mock is a step of its own, and takes nothing off the others.
  const inMocks = new Set(examsOn(profile, today).flatMap(({ questionIds }) => questionIds));
  const practised = (questions: readonly QuestionEntry[]): number =>
    questions.filter((question) => isAnsweredOn(today, profile, question) && !inMocks.has(question.id)).length;
  const wasPending = new Set(goal.pending.map(({ stage }) => stage));
  const stagesNow = courseOf(goal.syllabus, profile).filter(({ stage }) => wasPending.has(stage));
  const done = {
    reviews: practised(goal.toReview),
    hasMock: satMockOn(profile, goal.test.id, today),
    stages: stagesNow.filter((stage) => !isPending(stage)).length,
    frequent: practised(goal.toMeet),
  };
  return { ...goal, done, stagesNow };
}

/** Null when there is no exam ahead. */
export function planStart(input: PlanInput): PlanStart | null {
  const { profile } = input;
  const today = dayNumber(studyDay(input.now));
  const goals = goalsOn(input, today).map((goal) => withDone(goal, profile, today));
  if (!goals.length) return null;
  return { today, goals, pace: paceOn(profile.totals.pace, today), daysStudied: daysStudied(profile, today) };
}

/** Any stage counts as one of the day's, any review as one of its reviews, and any new question towards its rounds. */
export function leftOf({ goal, reviews, hasMock, stages, frequent }: Share<GoalToday>): Amounts {
  return {
    reviews: Math.max(0, reviews - goal.done.reviews),
    hasMock: hasMock && !goal.done.hasMock,
    stages: Math.max(0, stages - goal.done.stages),
    frequent: Math.max(0, frequent - goal.done.frequent),
  };
}

/** Nothing stands in for a miss, though. */
function reviewPart(share: Share<GoalToday>, profile: Profile, today: number): ReviewPart {
  const { goal, reviews } = share;
  if (!reviews) return { test: goal.test.id, questions: [], answered: 0 };
  const atStart = (question: QuestionEntry): History | undefined =>
    atDawn(historyOf(profile.totals.histories, question), today);
  const isWaiting = (question: QuestionEntry): boolean => !isAnsweredOn(today, profile, question);
  const wasMissed = (question: QuestionEntry): boolean => [atStart(question)].some((h) => h && isMissed(h));
  const ranked = mostNeededFirst(
    goal.daysLeft ? goal.toReview : goal.toReview.filter(atStart),
    profile.totals.histories,
    today,
    (history) => atDawn(history, today),
  );
  const planned = ranked.slice(0, reviews);
  // A review of misses alone is not filled up when a mock happens to ask some of them.
  const waiting = (reviews > goal.owed ? ranked : planned).filter(isWaiting);
  const count = Math.max(leftOf(share).reviews, planned.filter(isWaiting).filter(wasMissed).length);
  const questions = waiting.slice(0, count);
  return { test: goal.test.id, questions, answered: Math.min(goal.done.reviews, reviews - questions.length) };
}

function frequentSteps(share: Share<GoalToday>, profile: Profile, { pace }: PlanStart): Step[] {
  if (!share.frequent) return [];
  const { goal } = share;
  const waiting = introductionOrder(goal.toMeet.filter(({ frequent }) => frequent)).filter(
    ({ id }) => !profile.totals.histories[id],
  );
  const left = waiting.slice(0, leftOf(share).frequent);
  const done = share.frequent - left.length;
  return Array.from({ length: Math.ceil(share.frequent / ROUND) }, (_, round) => {
    const questions = left.slice(Math.max(0, round * ROUND - done), Math.max(0, (round + 1) * ROUND - done));
    const secondsLeft = questions.length * newQuestionSeconds(pace);
    return { kind: 'frequent', tests: [goal.test.id], isDone: !questions.length, questions, secondsLeft };
  });
}

function stageSteps(share: Share<GoalToday>, { pace }: PlanStart): Step[] {
  if (share.frequent) return [];
  const { stagesNow } = share.goal;
  const finished = stagesNow.filter((stage) => !isPending(stage));
  const next = stagesNow.filter(isPending).slice(0, leftOf(share).stages);
  return [...finished, ...next].map((stage) => stageStep(stage, pace));
}

/** The steps of a day with an exam ahead, which the learner's minutes size. */
export function datedSteps(start: PlanStart, minutes: number, profile: Profile): Step[] {
  const { today, pace, goals } = start;
  const shares = dayShares({ ...start, minutes });
  const parts = shares.map((share) => reviewPart(share, profile, today));
  const context = { pace, histories: profile.totals.histories };
  if (goals.some(({ daysLeft }) => daysLeft === 0)) return reviewSteps('warm-up', parts, context);
  return inDayOrder(
    reviewSteps('review', parts, context),
    shares.flatMap(({ goal, hasMock }) => (hasMock ? mockStep(goal.test, goal.done.hasMock, pace) : [])),
    shares.flatMap((share) => [...frequentSteps(share, profile, start), ...stageSteps(share, start)]),
  );
}
