import type { QuestionEntry } from '../bank/question';
import { courseOf, isPending, type StageProgress } from '../course/course';
import { newQuestionSeconds } from '../course/stage';
import { atDawn, type History, historyOf, isMissed, wasAnsweredOn } from '../history/history';
import { paceOn } from '../history/pace';
import { introductionOrder } from '../practice/introduction-order';
import { mostNeededFirst } from '../practice/priority';
import { ROUND } from '../practice/round';
import type { Profile } from '../profile/profile';
import { dayNumber } from '../time/day';
import { studyDay } from '../time/study-day';
import { type Amounts, dayShares, type DayStart, type Share } from './day-shares';
import { type GoalInFull, goalsOn } from './goal';
import { daysStudied, practisedOn, satMockOn } from './mock-days';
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

function withDone(goal: GoalInFull, profile: Profile, today: number): GoalToday {
  const wasPractised = practisedOn(profile, today);
  const practised = (questions: readonly QuestionEntry[]): number =>
    questions.filter(({ id }) => wasPractised(id)).length;
  const wasPending = new Set(goal.pending.map(({ stage }) => stage));
  const stagesNow = courseOf(goal.syllabus, profile).filter(({ stage }) => wasPending.has(stage));
  const done = {
    reviews: practised(goal.toReview),
    hasMock: satMockOn(profile, goal.test.id, today),
    stages: stagesNow.filter((stage) => !isPending(stage)).length,
    inRounds: practised(goal.toMeet),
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
export function leftOf({ goal, reviews, hasMock, stages, inRounds }: Share<GoalToday>): Amounts {
  return {
    reviews: Math.max(0, reviews - goal.done.reviews),
    hasMock: hasMock && !goal.done.hasMock,
    stages: Math.max(0, stages - goal.done.stages),
    inRounds: Math.max(0, inRounds - goal.done.inRounds),
  };
}

/** What is left of the first `count` of `ranked`. Each other one that was practised today takes one off its end. */
function stillToAsk(ranked: readonly QuestionEntry[], count: number, profile: Profile, today: number): QuestionEntry[] {
  const wasPractised = practisedOn(profile, today);
  const waiting = ranked.slice(0, count).filter(({ id }) => !wasAnsweredOn(profile.totals.histories[id], today));
  const others = ranked.slice(count).filter(({ id }) => wasPractised(id)).length;
  const isMiss = (question: QuestionEntry): boolean => {
    const history = historyOf(profile.totals.histories, question);
    return !!history && isMissed(history);
  };
  // Nothing stands in for a miss, and the misses are at the start.
  return waiting.slice(0, Math.max(waiting.length - others, waiting.filter(isMiss).length));
}

function reviewPart({ goal, reviews }: Share<GoalToday>, profile: Profile, today: number): ReviewPart {
  if (!reviews) return { test: goal.test.id, questions: [], answered: 0 };
  const { histories } = profile.totals;
  const asAtDawn = (history: History | undefined): History | undefined => atDawn(history, today);
  // Exam day has nothing new, not even what an update added.
  const askable = goal.daysLeft ? goal.toReview : goal.toReview.filter(({ id }) => asAtDawn(histories[id]));
  const questions = stillToAsk(mostNeededFirst(askable, histories, today, asAtDawn), reviews, profile, today);
  return { test: goal.test.id, questions, answered: goal.done.reviews };
}

function roundSteps({ goal, inRounds }: Share<GoalToday>, profile: Profile, { pace, today }: PlanStart): Step[] {
  if (!inRounds) return [];
  const ordered = introductionOrder(goal.toMeet);
  const left = stillToAsk(ordered, inRounds, profile, today);
  const done = inRounds - left.length;
  return Array.from({ length: Math.ceil(inRounds / ROUND) }, (_, round) => {
    const questions = left.slice(Math.max(0, round * ROUND - done), Math.max(0, (round + 1) * ROUND - done));
    const isFrequent = !!ordered[round * ROUND]?.frequent;
    const secondsLeft = questions.length * newQuestionSeconds(pace);
    return { kind: 'round', isFrequent, tests: [goal.test.id], isDone: !questions.length, questions, secondsLeft };
  });
}

function stageSteps(share: Share<GoalToday>, { pace }: PlanStart): Step[] {
  if (share.inRounds) return [];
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
    shares.flatMap((share) => [...roundSteps(share, profile, start), ...stageSteps(share, start)]),
  );
}
